import { isAxiosError } from 'axios';
import { z } from 'zod';

import { ErrorCode } from './generated/api.schemas';

/** The server's error codes, and the failures for which no response exists. */
export type RequestErrorCode = ErrorCode | 'offline' | 'network' | 'timeout';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});

/** The statuses with which the API refuses a request's content. */
const refusalStatuses = [400, 409];

const transientCodes: readonly RequestErrorCode[] = [
  'offline',
  'network',
  'timeout',
  'rate_limited',
  'internal',
  'unavailable',
];

/** The only error that an API call rejects with. `message` is for developers. */
export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly code: RequestErrorCode;
  /** The request field at fault, for a validation error. */
  readonly field: string | undefined;

  constructor(code: RequestErrorCode, message: string, field?: string) {
    super(message);
    this.code = code;
    this.field = field;
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return transientCodes.includes(this.code);
  }
}

/** Reports whether `error` is a `RequestError` with one of `codes`. */
export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

/** Chooses a code for a response that has none, or one that this version does not know. */
function getFallbackCode(status: number, hasErrorBody: boolean): ErrorCode {
  if (status === 401) return 'unauthorized';
  // A newer server's refusal must be final, or its write would block the outbox forever.
  return hasErrorBody && refusalStatuses.includes(status) ? 'validation_failed' : 'unavailable';
}

/**
 * Maps an axios failure to a `RequestError`. A response outside the API's error format comes
 * from a proxy or a captive portal, so it counts as transient and never as a refusal.
 */
export function convertToRequestError(error: unknown): RequestError {
  if (!isAxiosError(error)) {
    return new RequestError('network', String(error));
  }
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new RequestError(isTimeout ? 'timeout' : 'network', error.message);
  }
  const { data: body } = errorBodySchema.safeParse(error.response.data);
  const code =
    Object.values(ErrorCode).find((knownCode) => knownCode === body?.code) ??
    getFallbackCode(error.response.status, body !== undefined);
  return new RequestError(code, body?.message ?? error.message, body?.field);
}
