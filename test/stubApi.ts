import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Problem, ProblemCode } from '../src/services/api/generated';

export interface StubRequest {
  /** The values of the route's `:name` segments. */
  params: Record<string, string>;
  query: InternalAxiosRequestConfig['params'];
  body: InternalAxiosRequestConfig['data'];
  accessToken: string | undefined;
}

type Handler = (request: StubRequest) => unknown;

/**
 * Keys look like `PUT /me/entries/:date`. A value is the JSON response, null for 204, the result of
 * `buildProblem`, or a function that returns one of those. If it throws, the connection fails.
 */
export type StubRoutes = Record<string, Handler | object | null>;

class ProblemResponse {
  readonly problem: Problem;

  constructor(problem: Problem) {
    this.problem = problem;
  }
}

export function buildProblem(status: number, code: ProblemCode, fields: Partial<Problem> = {}) {
  return new ProblemResponse({ title: code, detail: code, status, code, ...fields });
}

let routes: [string, StubRoutes[string]][] = [];
let sentConfigs: InternalAxiosRequestConfig[] = [];
let isReachable = true;

/** Adds routes for the current test. They take precedence over routes that were added earlier. */
export function stubApi(newRoutes: StubRoutes) {
  routes.unshift(...Object.entries(newRoutes));
}

/** Adds routes that answer only if no other route matches. Any other request gets 503. */
export function stubApiDefaults(newRoutes: StubRoutes) {
  routes.push(...Object.entries(newRoutes));
}

/** While false, every request fails like an unreachable server and is not recorded. */
export function setServerReachable(value: boolean) {
  isReachable = value;
}

/** Returns the current test's requests that match `route`, oldest first. */
export function listRequests(route: string): StubRequest[] {
  return sentConfigs.flatMap(config => matchRequest(route, config) ?? []);
}

function matchRequest(route: string, config: InternalAxiosRequestConfig): StubRequest | undefined {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${config.method?.toUpperCase()} ${config.url}`);
  if (match === null) {
    return undefined;
  }
  return {
    params: { ...match.groups },
    query: config.params ?? {},
    body: config.data === undefined ? undefined : JSON.parse(config.data),
    accessToken: config.headers.Authorization?.toString().replace('Bearer ', ''),
  };
}

async function findResult(config: InternalAxiosRequestConfig): Promise<unknown> {
  for (const [route, handler] of routes) {
    const request = matchRequest(route, config);
    if (request) {
      return typeof handler === 'function' ? handler(request) : handler;
    }
  }
  return buildProblem(503, 'unavailable', { detail: `no stub matches url=${config.url}` });
}

async function answerRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  if (!isReachable) {
    throw new Error('the stubbed server is unreachable');
  }
  sentConfigs.push(config);
  const result = await findResult(config);
  const response = { config, headers: {}, statusText: '' };
  if (result instanceof ProblemResponse) {
    return { ...response, status: result.problem.status, data: JSON.stringify(result.problem) };
  }
  return result === null || result === undefined
    ? { ...response, status: 204, data: '' }
    : { ...response, status: 200, data: JSON.stringify(result) };
}

axios.defaults.adapter = answerRequest;

beforeEach(() => {
  routes = [];
  sentConfigs = [];
  isReachable = true;
});
