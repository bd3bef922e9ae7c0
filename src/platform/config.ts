export interface ServerAddresses {
  /** Absolute base URL of the REST API, without a trailing slash. */
  apiUrl: string;
  /** Origin of the Socket.IO server. */
  socketUrl: string;
}

export interface AppConfig extends ServerAddresses {
  appVersion: string;
}
