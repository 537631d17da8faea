import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError } from 'axios';

import { buildToken, createMemoryApi, MIA_ID, START_TIME } from '../../dev/memory-api';
import { getAccount, getHome, updateSettings } from './generated/api';
import { setApiConfig, setCredentials } from './httpClient';
import { getServerNow } from './serverClock';

const onUnauthorized = jest.fn();
let api;

function recordRequests() {
  const adapter = jest.fn(api.adapter);
  setApiConfig({ baseURL: 'https://api.test', adapter });
  return adapter;
}

beforeEach(() => {
  jest.useFakeTimers();
  onUnauthorized.mockClear();
  onlineManager.setOnline(true);
  api = createMemoryApi();
  setApiConfig({ baseURL: 'https://api.test', adapter: api.adapter });
  setCredentials({ token: buildToken(MIA_ID), onUnauthorized });
});

it('sends the bearer token', async () => {
  expect((await getAccount()).user.id).toBe(MIA_ID);
});

it('times out at 15 s', async () => {
  const adapter = recordRequests();

  await getAccount();

  expect(adapter.mock.calls[0][0].timeout).toBe(15_000);
});

it('repeats the key of an array parameter', async () => {
  const adapter = recordRequests();

  await getHome({ includeEntryIds: ['a', 'b'] });

  expect(axios.getUri(adapter.mock.calls[0][0])).toBe(
    'https://api.test/home?includeEntryIds=a&includeEntryIds=b',
  );
});

it('rejects with the code and the field of a refusal', async () => {
  api.refuse('PUT /settings', 400, 'validation_failed', { field: 'displayName' });

  await expect(updateSettings({})).rejects.toMatchObject({
    code: 'validation_failed',
    field: 'displayName',
    isTransient: false,
  });
});

it('reports a timeout by its own code', async () => {
  api.timeOut('GET /account');

  await expect(getAccount()).rejects.toMatchObject({ code: 'timeout' });
});

it("treats a proxy's 403 page as transient", async () => {
  const response = { status: 403, data: '<html>Forbidden</html>', headers: {} };
  setApiConfig({
    baseURL: 'https://api.test',
    adapter: (config) => Promise.reject(new AxiosError('403', '', config, null, response)),
  });

  await expect(getAccount()).rejects.toMatchObject({ code: 'unavailable', isTransient: true });
});

it('fails at once, without a request, while offline', async () => {
  onlineManager.setOnline(false);

  await expect(updateSettings({})).rejects.toMatchObject({ code: 'offline' });
  expect(api.requests).toEqual([]);
});

it('reports a 401 for the current token', async () => {
  setCredentials({ token: 'revoked', onUnauthorized });

  await expect(getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('ignores a late 401 for a token that has been replaced', async () => {
  setCredentials({ token: 'revoked', onUnauthorized });
  const request = getAccount();
  setCredentials({ token: buildToken(MIA_ID), onUnauthorized });

  await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

it("takes the time from the server's clock", async () => {
  await getAccount();

  expect(getServerNow().toISOString()).toBe(START_TIME);
});

it('keeps its clock offset when a response took too long to date', async () => {
  await getAccount();
  const releaseRequest = api.stall('GET /account');
  const request = getAccount();
  await jest.advanceTimersByTimeAsync(600_000);

  releaseRequest();
  await request;

  expect(getServerNow().getTime()).toBe(Date.parse(START_TIME) + 600_000);
});
