import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ServicesContext } from '@/context/ServicesContext';

import { AdBanner } from './AdBanner';

const banner = <Text>Ad</Text>;

async function renderBanner(loadBanner) {
  jest.useFakeTimers();
  render(
    <ServicesContext value={{ adSlot: { loadBanner } }}>
      <AdBanner placement="home" />
    </ServicesContext>,
  );
  await act(() => jest.runAllTimersAsync());
}

it('shows the banner that the slot returns', async () => {
  await renderBanner(async () => banner);

  expect(screen.getByText('Ad')).toBeOnTheScreen();
});

it.each([
  ['there is no ad', async () => null],
  ['loading fails', () => Promise.reject(new Error('no fill'))],
  ['loading times out', () => new Promise((resolve) => setTimeout(resolve, 3_001, banner))],
])('takes no space when %s', async (_cause, loadBanner) => {
  await renderBanner(loadBanner);

  expect(screen.toJSON()).toBeNull();
});
