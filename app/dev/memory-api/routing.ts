import type { InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode } from '@/api/generated/api.schemas';

import type { MemoryState } from './state';

/** A method and a path of the OpenAPI file, with `:id` for the path parameter. */
export type RouteName = `${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`;

export interface MemoryRequest<Body = unknown> {
  route: RouteName;
  /** The path parameter; empty when the route has none. */
  id: string;
  query: Record<string, unknown>;
  body: Body;
  /** The user whom the bearer token names; empty without a valid token. */
  userId: string;
}

/** Returns the response body, or nothing for a 204. */
export type RouteHandler<Body = never> = (
  request: MemoryRequest<Body>,
  state: MemoryState,
) => unknown;

export type Routes = Record<RouteName, RouteHandler>;

/** Thrown by a handler to answer in the API's error format. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly field?: string,
  ) {
    super(`request refused with ${status} ${code}`);
  }
}

/** Returned by a handler whose route answers 201. */
export class Created<Body> {
  constructor(readonly body: Body) {}
}

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

/** Reads the route, path parameter, query and JSON body of an axios request. */
export function parseRequest(config: InternalAxiosRequestConfig, userId: string): MemoryRequest {
  const { method = 'get', url = '', params, data } = config;
  return {
    route: `${method.toUpperCase()} ${url.replace(UUID_PATTERN, ':id')}` as RouteName,
    id: UUID_PATTERN.exec(url)?.[0] ?? '',
    query: params ?? {},
    body: typeof data === 'string' ? JSON.parse(data) : data,
    userId,
  };
}

/** Returns the page of `rows` that the request's `cursor` and `limit` select. */
export function selectPage<Row>(
  rows: Row[],
  { query }: MemoryRequest,
): { items: Row[]; nextCursor: string | null } {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit ?? 30);
  return {
    items: rows.slice(startIndex, endIndex),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  };
}
