import {
  AxiosError,
  AxiosHeaders,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { ApiError } from '@/api/generated/api.schemas';

import { Created, Refusal } from './routing';
import { getServerTime, type MemoryState } from './state';

/** Thrown by a fault in place of any response; `code` is an axios error code. */
export class TransportFailure extends Error {
  constructor(readonly code: string) {
    super(`request got no response: ${code}`);
  }
}

/** Runs `handleRequest` and reports its outcome the way that axios's own adapters do. */
export async function sendResponse(
  config: InternalAxiosRequestConfig,
  state: MemoryState,
  handleRequest: () => unknown,
): Promise<AxiosResponse> {
  function buildResponse(status: number, body: unknown): AxiosResponse {
    return {
      status,
      statusText: String(status),
      // Serialised, so that the app never shares an object with `state`.
      data: JSON.stringify(body) ?? '',
      headers: new AxiosHeaders({ 'x-server-time': getServerTime(state) }),
      config,
    };
  }

  try {
    const result = await handleRequest();
    if (result instanceof Created) return buildResponse(201, result.body);
    return buildResponse(result === undefined ? 204 : 200, result);
  } catch (error) {
    if (error instanceof TransportFailure) throw new AxiosError(error.message, error.code, config);
    if (!(error instanceof Refusal)) throw error;
    const body: ApiError = { code: error.code, message: error.message, field: error.field };
    const code = error.status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
    throw new AxiosError(error.message, code, config, undefined, buildResponse(error.status, body));
  }
}
