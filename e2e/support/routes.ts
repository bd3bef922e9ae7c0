import type { Page, Route } from '@playwright/test';

import type { Problem } from '../../src/services/api/generated';

/** A method and an API path without its query, such as `GET /entries/*`. `*` is one segment. */
export type Endpoint = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

async function interceptRoute(
  page: Page,
  endpoint: Endpoint,
  handleRoute: (route: Route) => Promise<void>,
): Promise<void> {
  const [method, path] = endpoint.split(' ');
  const urlPattern = new RegExp(`/api${path.replaceAll('*', '[^/?]+')}(\\?|$)`);
  await page.route(urlPattern, route =>
    route.request().method() === method ? handleRoute(route) : route.fallback(),
  );
}

/** Answers the endpoint's requests with `json`, for data that would take too long to create. */
export function stubRoute(page: Page, endpoint: Endpoint, json: object): Promise<void> {
  return interceptRoute(page, endpoint, route => route.fulfill({ json }));
}

/** Keeps the endpoint's requests pending until the returned function is called. */
export async function holdRoute(page: Page, endpoint: Endpoint): Promise<() => void> {
  let releaseRequests!: () => void;
  const released = new Promise<void>(resolve => {
    releaseRequests = resolve;
  });
  await interceptRoute(page, endpoint, route => released.then(() => route.fallback()));
  return releaseRequests;
}

/** Answers the endpoint's requests with a problem until the returned function is called. */
export async function failRoute(
  page: Page,
  endpoint: Endpoint,
  { status = 500, ...fields }: Partial<Problem> = {},
): Promise<() => void> {
  const json = { title: 'Injected failure', status, code: 'internal_error', detail: '', ...fields };
  let isFailing = true;
  await interceptRoute(page, endpoint, route =>
    isFailing
      ? route.fulfill({ status, contentType: 'application/problem+json', json })
      : route.fallback(),
  );
  return () => {
    isFailing = false;
  };
}
