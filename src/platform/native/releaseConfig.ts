import type { NativeConfig } from 'react-native-config';

import type { ServerAddresses } from '../config';

function parseHttpsUrl(name: string, value = ''): { url: string; origin: string } {
  const url = value.trim().replace(/\/+$/, '');
  const origin = /^https:\/\/[^/\s]+/.exec(url)?.[0];
  // App Transport Security does not cover React Native's WebSocket, so this check is needed too.
  if (!origin) {
    throw new Error(`${name} in .env must be an https:// URL, but is "${value}"`);
  }
  return { url, origin };
}

/** `environment` holds the variables of `.env` at build time. */
export function parseServerAddresses(environment: NativeConfig): ServerAddresses {
  const api = parseHttpsUrl('API_URL', environment.API_URL);
  const socket = environment.SOCKET_URL ? parseHttpsUrl('SOCKET_URL', environment.SOCKET_URL) : api;
  return { apiUrl: api.url, socketUrl: socket.origin };
}
