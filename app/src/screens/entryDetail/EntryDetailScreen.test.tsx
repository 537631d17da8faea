import { screen } from '@testing-library/react-native';

import { buildEntry, buildId, createMemoryApi, KEN_ID, renderApp } from '@/testing/renderApp';

const getButton = (name) => screen.getByRole('button', { name });

function renderEntry(overrides = {}) {
  const entry = buildEntry(overrides);
  const api = createMemoryApi({ entries: [entry] });
  return renderApp({ api, route: 'EntryDetail', params: { entryId: entry.id } });
}

it('saves a new quantity at the value that the entry was logged with', async () => {
  const { user } = await renderEntry({ valueSnapshot: 80 });
  await user.press(getButton('More'));

  await user.press(getButton('Save changes'));

  expect(screen.getByLabelText('You ¥160')).toBeOnTheScreen();
});

it("saves another chore at that chore's value", async () => {
  const { user, api } = await renderEntry();
  await user.press(getButton(/^Chore/));
  await user.press(screen.getByRole('radio', { name: /Cooking/ }));

  await user.press(getButton('Save changes'));

  expect(api.state.entries).toMatchObject([{ choreName: 'Cooking', valueSnapshot: 300 }]);
});

it('deletes the entry after a confirmation', async () => {
  const { user, api } = await renderEntry();
  await user.press(getButton('Delete entry'));

  await user.press(getButton('Delete'));

  expect(api.state.entries).toMatchObject([{ deleted: true }]);
});

it('edits an entry of Home while offline', async () => {
  const { user, setOnline } = await renderApp({
    api: createMemoryApi({ entries: [buildEntry()] }),
  });
  await setOnline(false);
  await user.press(getButton(/^Dishes, You/));
  await user.press(getButton('More'));

  await user.press(getButton('Save changes'));

  expect(screen.getByLabelText('You ¥200')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

it('asks before discarding a change', async () => {
  const { user } = await renderEntry();
  await user.press(getButton('More'));

  await user.press(getButton('Back'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it.each([
  ["the partner's entry", { userId: KEN_ID }, 'Only Ken can change this entry.'],
  ['a settled entry', { periodSettled: true }, /^Period closed\./],
  ["a former member's entry", { userId: null }, /someone who has left/],
])('shows %s read-only, with the reason', async (_name, overrides, expectedReason) => {
  await renderEntry(overrides);

  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  expect(screen.queryByText('Delete entry')).toBeNull();
});

it("shows the partner's thanks", async () => {
  await renderEntry({ thanked: true });

  expect(screen.getByText('Ken said thanks')).toBeOnTheScreen();
});

it('does not credit the present partner with thanks from before they joined', async () => {
  await renderEntry({ thanked: true, createdAt: '2025-06-01T08:00:00.000Z' });

  expect(screen.getByText('Thanked')).toBeOnTheScreen();
});

it('says that a deleted entry was deleted', async () => {
  await renderEntry({ deleted: true });

  expect(screen.getByText('This entry was deleted.')).toBeOnTheScreen();
});

it('says that an unknown entry is not here', async () => {
  await renderApp({ route: 'EntryDetail', params: { entryId: buildId(999) } });

  expect(screen.getByText("This entry isn't here.")).toBeOnTheScreen();
});
