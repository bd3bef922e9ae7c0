/** A JSON client whose methods reject when the status is not 2xx. */
export class ApiClient {
  constructor(
    private readonly baseUrl: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  get<Result>(path: string): Promise<Result> {
    return this.sendRequest('GET', path);
  }

  post<Result>(path: string, body?: object): Promise<Result> {
    return this.sendRequest('POST', path, body);
  }

  put<Result>(path: string, body?: object): Promise<Result> {
    return this.sendRequest('PUT', path, body);
  }

  patch<Result>(path: string, body: object): Promise<Result> {
    return this.sendRequest('PATCH', path, body);
  }

  delete<Result>(path: string): Promise<Result> {
    return this.sendRequest('DELETE', path);
  }

  private async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: { ...this.headers, ...(isJson && { 'Content-Type': 'application/json' }) },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned status=${response.status} body=${text}`);
    }
    return JSON.parse(text || 'null');
  }
}

/** The development server's control listener. */
export const controlClient = new ApiClient(`http://${process.env.CONTROL_ADDRESS}/dev`);

export function createUserClient(accessToken: string): ApiClient {
  return new ApiClient(`http://${process.env.HTTP_ADDRESS}`, {
    Authorization: `Bearer ${accessToken}`,
  });
}
