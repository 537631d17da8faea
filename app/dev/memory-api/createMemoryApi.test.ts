import axios from 'axios';

import {
  buildEntry,
  buildId,
  buildPeriod,
  buildPreviousPeriod,
  buildToken,
  CHORE_TYPE_IDS,
  createMemoryApi,
  MIA_ID,
} from '.';

const entryRequest = {
  id: buildId(500),
  choreTypeId: CHORE_TYPE_IDS.dishes,
  choreTypeRevision: 1,
  quantity: 1,
  doneAt: '2026-01-19T10:00:00.000Z',
  updatedAt: '2026-01-19T10:00:00.000Z',
};

function createClient(stateOverrides = {}, token = buildToken(MIA_ID)) {
  const api = createMemoryApi(stateOverrides);
  const headers = { Authorization: `Bearer ${token}` };
  return { api, client: axios.create({ adapter: api.adapter, headers }) };
}

it('refuses an unknown token', async () => {
  const { client } = createClient({}, 'expired');

  await expect(client.get('/home')).rejects.toMatchObject({ response: { status: 401 } });
});

it('stores one entry when a create is repeated after its response was lost', async () => {
  const { api, client } = createClient();
  api.loseResponse('POST /entries', { times: 1 });
  await expect(client.post('/entries', entryRequest)).rejects.toMatchObject({
    code: 'ERR_NETWORK',
  });

  const response = await client.post('/entries', entryRequest);

  expect(response.status).toBe(200);
  expect(api.state.entries).toHaveLength(1);
});

it('keeps the stored entry when an edit is older', async () => {
  const storedEntry = buildEntry({ id: entryRequest.id, updatedAt: '2026-01-19T11:00:00.000Z' });
  const { client } = createClient({ entries: [storedEntry] });

  const response = await client.put(`/entries/${storedEntry.id}`, { ...entryRequest, quantity: 5 });

  expect(response.data.quantity).toBe(1);
});

it('takes the value of the revision that the entry names', async () => {
  const { client } = createClient();
  await client.put(`/chore-types/${CHORE_TYPE_IDS.dishes}`, { unitValue: 200 });

  const response = await client.post('/entries', entryRequest);

  expect(response.data.valueSnapshot).toBe(100);
});

it('refuses an entry dated in a settled period', async () => {
  const { client } = createClient({
    periods: [buildPeriod(), buildPreviousPeriod({ state: 'settled' })],
  });

  const request = client.post('/entries', { ...entryRequest, doneAt: '2025-12-30T10:00:00Z' });

  await expect(request).rejects.toMatchObject({ response: { data: { code: 'period_closed' } } });
});

it('applies a stalled request only after its release', async () => {
  const { api, client } = createClient();
  const release = api.stall('POST /entries');
  const request = client.post('/entries', entryRequest);
  await client.get('/home');
  expect(api.state.entries).toHaveLength(0);

  release();
  await request;

  expect(api.state.entries).toHaveLength(1);
});
