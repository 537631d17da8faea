import { screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/renderApp';

it('opens Home for a stored session', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('opens another tab', async () => {
  const { user } = await renderApp({ route: 'Chores' });
  await user.press(screen.getByRole('tab', { name: 'Graphs' }));

  expect(screen.getByRole('tab', { name: 'Graphs' })).toBeSelected();
});
