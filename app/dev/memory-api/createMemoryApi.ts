import { type AxiosAdapter, AxiosError } from 'axios';

import type { ErrorCode } from '@/api/generated/api.schemas';

import { buildToken } from './fixtures';
import { routes } from './routes';
import {
  type MemoryRequest,
  parseRequest,
  Refusal,
  type RouteHandler,
  type RouteName,
} from './routing';
import { buildState, type MemoryState } from './state';
import { sendResponse, TransportFailure } from './transport';

interface OverrideOptions {
  /** How many requests the override handles before it removes itself; all by default. */
  times?: number;
}

type RemoveOverride = () => void;

/** A stand-in for the server, with the controls that a test needs. */
export interface MemoryApi {
  adapter: AxiosAdapter;
  state: MemoryState;
  /** Every request that arrived, oldest first. Requests sent while offline never arrive. */
  requests: MemoryRequest[];
  getRequests: (route: RouteName) => MemoryRequest[];
  setOffline: (isOffline: boolean) => void;
  override: (route: RouteName, handler: RouteHandler, options?: OverrideOptions) => RemoveOverride;
  refuse: (
    route: RouteName,
    status: number,
    code: ErrorCode,
    options?: OverrideOptions & { field?: string },
  ) => RemoveOverride;
  /** Answers 500. */
  fail: (route: RouteName, options?: OverrideOptions) => RemoveOverride;
  timeOut: (route: RouteName, options?: OverrideOptions) => RemoveOverride;
  /** Applies the request, then drops its response. */
  loseResponse: (route: RouteName, options?: OverrideOptions) => RemoveOverride;
  /** Holds requests until the returned function is called, then handles them. */
  stall: (route: RouteName) => RemoveOverride;
}

const PUBLIC_ROUTE_PATTERN = /^POST \/auth\/(signin|signup|password-reset)/;

/** Creates an in-memory API whose state is a paired household, changed by `stateOverrides`. */
export function createMemoryApi(stateOverrides: Partial<MemoryState> = {}): MemoryApi {
  const state = buildState(stateOverrides);
  const requests: MemoryRequest[] = [];
  const overrides = new Map<RouteName, { handler: RouteHandler; remainingCount: number }>();
  let isOffline = false;

  function runRoute(request: MemoryRequest<never>): unknown {
    const handler = routes[request.route];
    if (!handler) throw new Error(`the in-memory API has no handler for ${request.route}`);
    if (!request.userId && !PUBLIC_ROUTE_PATTERN.test(request.route)) {
      throw new Refusal(401, 'unauthorized');
    }
    return handler(request, state);
  }

  function handleRequest(request: MemoryRequest<never>): unknown {
    if (isOffline) throw new TransportFailure(AxiosError.ERR_NETWORK);
    requests.push(request);
    const routeOverride = overrides.get(request.route);
    if (!routeOverride || routeOverride.remainingCount === 0) return runRoute(request);
    routeOverride.remainingCount -= 1;
    return routeOverride.handler(request, state);
  }

  const override: MemoryApi['override'] = (route, handler, { times = Infinity } = {}) => {
    const routeOverride = { handler, remainingCount: times };
    overrides.set(route, routeOverride);
    return () => {
      routeOverride.remainingCount = 0;
    };
  };

  const refuse: MemoryApi['refuse'] = (route, status, code, options) =>
    override(route, () => Promise.reject(new Refusal(status, code, options?.field)), options);

  return {
    state,
    requests,
    override,
    refuse,
    adapter: (config) => {
      const user = state.users.find(
        ({ id }) => config.headers.Authorization === `Bearer ${buildToken(id)}`,
      );
      // Each handler declares its own body type, which `never` satisfies.
      const request = parseRequest(config, user?.id ?? '') as MemoryRequest<never>;
      return sendResponse(config, state, () => handleRequest(request));
    },
    getRequests: (route) => requests.filter((request) => request.route === route),
    setOffline: (value) => {
      isOffline = value;
    },
    fail: (route, options) => refuse(route, 500, 'internal', options),
    timeOut: (route, options) =>
      override(route, () => Promise.reject(new TransportFailure(AxiosError.ECONNABORTED)), options),
    loseResponse: (route, options) =>
      override(
        route,
        (request) => {
          runRoute(request);
          throw new TransportFailure(AxiosError.ERR_NETWORK);
        },
        options,
      ),
    stall: (route) => {
      const resumeCallbacks: (() => void)[] = [];
      const removeOverride = override(route, async (request) => {
        await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
        return runRoute(request);
      });
      return () => {
        removeOverride();
        resumeCallbacks.forEach((resume) => resume());
      };
    },
  };
}
