import { screen } from '@testing-library/react-native';

import type { Agreement } from '@/api/generated/api.schemas';
import { navigationRef } from '@/navigation/stack';
import { buildAgreement, createMemoryApi, KEN_ID, MIA_ID, renderApp } from '@/testing/renderApp';

const costChange = {
  kind: 'cost_changed',
  choreTypeId: null,
  choreName: null,
  costUserId: KEN_ID,
  previousAmount: 10_000,
  amount: 12_000,
  previousNote: null,
  note: null,
} as const;

function renderCard(...overrides: Partial<Agreement>[]) {
  const agreements = overrides.map((agreement) => buildAgreement(agreement));
  return renderApp({ api: createMemoryApi({ agreements }), route: 'Chores' });
}

it.each([
  ['Ken changed a value', {}, ['Cooking, ¥250 → ¥300']],
  [
    'Ken changed the rules',
    { previousAmount: 300, note: 'With the washing-up' },
    ['Cooking, ¥300', 'No rules → “With the washing-up”'],
  ],
  [
    'Ken changed a value and rules',
    { previousNote: 'Dinner only' },
    ['Cooking, ¥250 → ¥300', '“Dinner only” → No rules'],
  ],
  [
    'Ken added a chore',
    { kind: 'chore_created', previousAmount: null, previousNote: null, note: 'Dinner only' },
    ['Cooking, ¥300', '“Dinner only”'],
  ],
  ['Ken changed essential costs', costChange, ["Ken's monthly costs, ¥10,000 → ¥12,000"]],
  [
    'Ken changed essential costs',
    { ...costChange, costUserId: MIA_ID },
    ['Your monthly costs, ¥10,000 → ¥12,000'],
  ],
] as const)('describes "%s" (%#)', async (label, agreement, expectedTexts) => {
  await renderCard(agreement);

  for (const text of [label, ...expectedTexts]) expect(screen.getByText(text)).toBeOnTheScreen();
});

it('goes away after Agree', async () => {
  const { api, user } = await renderCard({});

  await user.press(screen.getByRole('button', { name: 'Agree' }));

  expect(await screen.findByText('Agreed.')).toBeOnTheScreen();
  expect(screen.queryByText('Ken changed a value')).not.toBeOnTheScreen();
  expect(api.state.agreements).toEqual([]);
});

it('shows the newer change when the one on screen is outdated', async () => {
  const { api, user } = await renderCard({});
  api.state.agreements = [buildAgreement({ amount: 900 })];

  await user.press(screen.getByRole('button', { name: 'Agree' }));

  expect(await screen.findByText(/That has changed again since/)).toBeOnTheScreen();
  expect(screen.getByText('Cooking, ¥250 → ¥900')).toBeOnTheScreen();
});

it('says that agreeing needs a connection', async () => {
  const { user, setOnline } = await renderCard({});
  await setOnline(false);

  await user.press(screen.getByRole('button', { name: 'Agree' }));

  expect(await screen.findByText(/Connect and try again/)).toBeOnTheScreen();
});

it("opens the chore's editor on Change it", async () => {
  const { user } = await renderCard({});

  await user.press(screen.getByRole('button', { name: 'Change it' }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cooking');
});

it('opens the cost editor on Change it for a cost', async () => {
  const { user } = await renderCard(costChange);

  await user.press(screen.getByRole('button', { name: 'Change it' }));

  expect(navigationRef.getCurrentRoute()?.name).toBe('EssentialCostEditor');
});

it('shows several changes one at a time', async () => {
  const { user } = await renderCard({}, costChange);

  await user.press(screen.getByRole('button', { name: 'Next change' }));

  expect(screen.getByText('Ken changed essential costs · 2 of 2')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Agree' })).toHaveLength(1);
});
