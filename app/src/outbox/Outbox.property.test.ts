import fc from 'fast-check';

import type { Entry } from '@/api/generated/api.schemas';
import { setApiConfig } from '@/api/httpClient';
import { dishes, laundry, OutboxHarness } from '@/testing/outboxHarness';

import { buildEntry, createMemoryApi, START_TIME } from '../../dev/memory-api';
import { buildDeleteWrite, buildEditWrite, convertToEntryChore } from './entryWrites';
import { getEntryAmount } from './pendingEntries';

const networkModes = ['healthy', 'offline', 'losingResponses', 'duplicating', 'slow'] as const;

/** Home lists the latest 20 entries, so a backdated one is in its totals but not in its list. */
const backdatedTime = '2026-01-05T08:00:00.000Z';

const fieldsArbitrary = fc.record({
  choreType: fc.constantFrom(dishes, laundry),
  quantity: fc.integer({ min: 1, max: 10 }),
  doneAt: fc.constantFrom(START_TIME, backdatedTime),
});

const stepArbitrary = fc.oneof(
  fc.record({ type: fc.constant('create'), fields: fieldsArbitrary }),
  fc.record({ type: fc.constant('edit'), index: fc.nat(), fields: fieldsArbitrary }),
  fc.record({ type: fc.constant('delete'), index: fc.nat() }),
  fc.record({ type: fc.constant('setNetwork'), mode: fc.constantFrom(...networkModes) }),
  fc.record({ type: fc.constant('advanceTime'), durationMs: fc.nat(3_000) }),
  fc.record({ type: fc.constantFrom('restart', 'refreshHome') }),
);

function setNetworkMode({ api }: OutboxHarness, mode: (typeof networkModes)[number]) {
  const waitForLatency = () => new Promise((resolve) => setTimeout(resolve, 400));
  api.setOffline(mode === 'offline');
  setApiConfig({
    baseURL: 'https://api.test',
    adapter: async (config) => {
      const isWrite = config.method !== 'get';
      if (mode === 'slow') await waitForLatency();
      if (mode === 'duplicating' && isWrite) await api.adapter(config);
      const response = await api.adapter(config);
      if (mode === 'losingResponses' && isWrite) throw new Error('response lost');
      if (mode === 'slow') await waitForLatency();
      return response;
    },
  });
}

function convertToFields({ choreType, quantity, doneAt }) {
  return { ...convertToEntryChore(choreType), quantity, doneAt };
}

async function runStep(harness: OutboxHarness, entries: Entry[], step) {
  const index = step.index % entries.length;
  if (step.type === 'create') {
    entries.push(await harness.logEntry(convertToFields(step.fields)));
  } else if (step.type === 'edit' && entries.length > 0) {
    const write = buildEditWrite(entries[index], {
      ...entries[index],
      ...convertToFields(step.fields),
    });
    await harness.outbox.enqueueWrite(write);
    entries[index] = write.entry;
  } else if (step.type === 'delete' && entries.length > 0) {
    await harness.outbox.enqueueWrite(buildDeleteWrite(entries.splice(index, 1)[0]));
  } else if (step.type === 'setNetwork') {
    setNetworkMode(harness, step.mode);
  } else if (step.type === 'restart') {
    await harness.restart();
  } else if (step.type === 'refreshHome') {
    void harness.refreshHome();
  }
  await jest.advanceTimersByTimeAsync(step.durationMs ?? 5);
}

function summarizeEntries(entries: Entry[]) {
  return entries
    .map(({ id, choreTypeId, quantity, doneAt }) => [id, choreTypeId, quantity, doneAt].join())
    .sort();
}

it('converges with nothing lost or doubled, and shows the right total throughout', async () => {
  jest.useFakeTimers();
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const expectedEntries = Array.from({ length: 20 }, () => buildEntry());
      const api = createMemoryApi({ entries: expectedEntries.map((entry) => ({ ...entry })) });
      const harness = await OutboxHarness.create(api);

      try {
        for (const step of steps) {
          await runStep(harness, expectedEntries, step);
          const expectedTotal = expectedEntries.reduce((sum, row) => sum + getEntryAmount(row), 0);
          expect(harness.getShownEarnings()).toBe(expectedTotal);
        }
        setNetworkMode(harness, 'healthy');
        await jest.advanceTimersByTimeAsync(60_000);
      } finally {
        harness.outbox.stop();
      }

      expect(harness.outbox.getState()).toEqual({ writes: [], notices: [] });
      expect(summarizeEntries(harness.listServerEntries())).toEqual(
        summarizeEntries(expectedEntries),
      );
    }),
    { seed: 20260119, numRuns: 100 },
  );
});
