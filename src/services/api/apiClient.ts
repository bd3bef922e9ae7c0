import axios, { type AxiosInstance } from 'axios';

import type { Keystore } from '../../platform/keystore';
import { NETWORK_ERROR, STORAGE_ERROR, type ApiError, type ApiResult } from './apiError';
import type { Tokens } from './generated';
import { parseResponse } from './httpResponse';

// Longer than the server's 10 s limit for the model, so that its answer arrives first.
const REQUEST_TIMEOUT_MS = 15_000;
const SESSION_ENDED_ERROR: ApiError = { code: 'unauthenticated', status: 401 };

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

export type AuthHeaders = Record<string, string>;

interface ApiClientOptions {
  apiUrl: string;
  keystore: Keystore;
  /** Called when the server refuses the refresh token. */
  onSessionExpired?: () => void;
  onReachabilityChange?: (isReachable: boolean) => void;
}

export function getAuthHeaders(accessToken: string | null): AuthHeaders {
  return accessToken === null ? {} : { Authorization: `Bearer ${accessToken}` };
}

/** Sends requests with the session's access token, and refreshes that token when it expires. */
export class ApiClient {
  private readonly options: ApiClientOptions;
  private readonly http: AxiosInstance;
  private accessToken: string | null = null;
  private pendingRefresh: Promise<ApiResult<string>> | null = null;
  /** Changes at sign-in and sign-out, so that a request never continues under another account. */
  private sessionId = 0;
  private isReachable = true;

  constructor(options: ApiClientOptions) {
    this.options = options;
    this.http = axios.create({
      baseURL: options.apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      responseType: 'text',
      validateStatus: null,
    });
  }

  getAccessToken(): string | null {
    return this.accessToken;
  }

  /** Loads the stored tokens, and returns whether there are any. */
  async restoreSession(): Promise<boolean> {
    this.accessToken = (await this.readTokens())?.accessToken ?? null;
    return this.accessToken !== null;
  }

  async startSession(tokens: Tokens): Promise<void> {
    await this.writeTokens(tokens);
    this.switchSession(tokens.accessToken);
  }

  async endSession(): Promise<void> {
    this.switchSession(null);
    await this.options.keystore.deleteSecret('tokens');
  }

  sendRequest<Data>(request: ApiRequest): Promise<ApiResult<Data>> {
    return this.sendAuthorized(headers => this.sendHttpRequest(request, headers));
  }

  /** Calls `send` with the access token and, after a 401, once more with a refreshed token. */
  async sendAuthorized<Data>(
    send: (headers: AuthHeaders) => Promise<ApiResult<Data>>,
  ): Promise<ApiResult<Data>> {
    const { accessToken, sessionId } = this;
    let result = await send(getAuthHeaders(accessToken));
    if (result.error?.status === 401 && accessToken !== null && sessionId === this.sessionId) {
      const refresh = await this.refreshAccessToken(accessToken);
      result = refresh.error ? refresh : await send(getAuthHeaders(refresh.data));
    }
    return sessionId === this.sessionId ? result : { error: SESSION_ENDED_ERROR };
  }

  /** Returns a token newer than `rejectedToken`. Simultaneous callers share one request. */
  async refreshAccessToken(rejectedToken: string | null): Promise<ApiResult<string>> {
    if (this.accessToken === null) {
      return { error: SESSION_ENDED_ERROR };
    }
    if (this.accessToken !== rejectedToken) {
      return { data: this.accessToken };
    }
    this.pendingRefresh ??= this.rotateTokens()
      .catch(() => ({ error: STORAGE_ERROR }))
      .finally(() => {
        this.pendingRefresh = null;
      });
    return this.pendingRefresh;
  }

  private async rotateTokens(): Promise<ApiResult<string>> {
    const { sessionId } = this;
    const refreshToken = (await this.readTokens())?.refreshToken ?? '';
    const { data: tokens, error } = await this.sendHttpRequest<Tokens>(
      { url: '/auth/refresh', method: 'POST', body: { refreshToken } },
      {},
    );
    if (sessionId !== this.sessionId) {
      return { error: SESSION_ENDED_ERROR };
    }
    if (error) {
      if (error.status === 401 || error.status === 403) {
        this.options.onSessionExpired?.();
      }
      return { error };
    }
    this.accessToken = tokens.accessToken;
    await this.writeTokens(tokens);
    return { data: tokens.accessToken };
  }

  private async sendHttpRequest<Data>(
    { url, method, params, body }: ApiRequest,
    headers: AuthHeaders,
  ): Promise<ApiResult<Data>> {
    const result = await this.http
      .request<string>({ url, method, params, headers, data: body })
      .then(response => parseResponse<Data>({ status: response.status, body: response.data }))
      .catch(() => ({ error: NETWORK_ERROR }));

    const isReachable = result.error !== NETWORK_ERROR;
    if (isReachable !== this.isReachable) {
      this.isReachable = isReachable;
      this.options.onReachabilityChange?.(isReachable);
    }
    return result;
  }

  private switchSession(accessToken: string | null): void {
    this.accessToken = accessToken;
    this.sessionId += 1;
  }

  private async readTokens(): Promise<Tokens | null> {
    const secret = await this.options.keystore.getSecret('tokens');
    return secret === null ? null : (JSON.parse(secret) as Tokens);
  }

  private writeTokens(tokens: Tokens): Promise<void> {
    return this.options.keystore.setSecret('tokens', JSON.stringify(tokens));
  }
}
