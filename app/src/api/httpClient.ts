import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';

import { convertToRequestError, RequestError } from './RequestError';
import { recordServerTime } from './serverClock';

/** Where requests go. `adapter` replaces the network, for an in-memory API. */
export interface ApiConfig {
  baseURL: string;
  adapter?: AxiosAdapter;
}

/** The bearer token of requests, and the reaction to its refusal. */
interface Credentials {
  token: string;
  onUnauthorized: () => void;
}

/** Tells orval the error type of the generated hooks. */
// eslint-disable-next-line @typescript-eslint/no-unused-vars -- orval passes the body type.
export type ErrorType<ErrorBody> = RequestError;

const httpClient = axios.create({
  timeout: 15_000,
  // Repeats the key of an array parameter, as OpenAPI's default style does.
  paramsSerializer: { indexes: null },
});

let apiConfig: ApiConfig | undefined;
let credentials: Credentials | null = null;

/** Sets the destination of all later requests. */
export function setApiConfig(nextApiConfig: ApiConfig): void {
  apiConfig = nextApiConfig;
}

/** Sets the credentials of all later requests; null sends none. */
export function setCredentials(nextCredentials: Credentials | null): void {
  credentials = nextCredentials;
}

/** Sends a request for the generated client and returns its body. Rejects with a `RequestError`. */
export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  if (!onlineManager.isOnline()) {
    throw new RequestError('offline', `${config.method} ${config.url}: the device is offline`);
  }
  const token = credentials?.token;
  const sentAtMs = Date.now();
  try {
    const response = await httpClient.request<Body>({
      ...apiConfig,
      ...config,
      headers: { ...config.headers, Authorization: token && `Bearer ${token}` },
    });
    recordServerTime(response.headers['x-server-time'], sentAtMs);
    return response.data;
  } catch (error) {
    const requestError = convertToRequestError(error);
    // A late 401 for an earlier token must not end the session that replaced it.
    if (requestError.code === 'unauthorized' && credentials?.token === token) {
      credentials?.onUnauthorized();
    }
    throw requestError;
  }
}
