import type { ServerAddresses } from '../../src/platform/config';

/** The development server runs beside Metro, so it is on the host that served the bundle. */
export function getDevelopmentAddresses(bundleUrl: string): ServerAddresses {
  const host = /^https?:\/\/([^/:]+)/.exec(bundleUrl)?.[1] ?? 'localhost';
  return { apiUrl: `http://${host}:4000`, socketUrl: `http://${host}:4001` };
}
