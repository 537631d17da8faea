import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildEntry,
  buildHousehold,
  buildPeriod,
  buildPreviousPeriod,
  createMemoryApi,
  KEN_ID,
  MIA_ID,
  PREVIOUS_PERIOD_ID,
  renderApp,
  type MemoryApi,
  type RenderAppOptions,
  type TestApp,
} from './renderApp';

export const SETTLE_ROUTE = 'POST /periods/:id/settle';

/** Builds an entry of December, the period that waits to be settled. */
export function buildDecemberEntry(userId: string, valueSnapshot: number) {
  const doneAt = '2025-12-10T08:00:00.000Z';
  return buildEntry({ userId, valueSnapshot, doneAt, periodId: PREVIOUS_PERIOD_ID });
}

/** December has ended, with essential costs of 20,000 and 10,000 and chores of 4,000 and 10,000. */
export function createDueApi(overrides: Partial<MemoryApi['state']> = {}): MemoryApi {
  return createMemoryApi({
    household: buildHousehold({
      essentialCosts: [
        { userId: MIA_ID, monthlyAmount: 20_000, items: [] },
        { userId: KEN_ID, monthlyAmount: 10_000, items: [] },
      ],
    }),
    periods: [buildPeriod(), buildPreviousPeriod()],
    entries: [buildDecemberEntry(MIA_ID, 4_000), buildDecemberEntry(KEN_ID, 10_000)],
    ...overrides,
  });
}

/** Opens Settle and waits for its form. */
export async function renderSettle(options: RenderAppOptions = {}): Promise<TestApp> {
  const app = await renderApp({ api: createDueApi(), route: 'Settle', ...options });
  await screen.findByRole('button', { name: 'Confirm' });
  return app;
}

export function fillField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** As Mia. With `createDueApi`, the defaults give shares of 118,000 and 82,000. */
export function fillFigures({ own = '300000', partners = '200000', total = '200000' } = {}): void {
  fillField('Your take-home', own);
  fillField("Ken's take-home", partners);
  fillField('Household budget', total);
}
