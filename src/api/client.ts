import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

export function configureClient(apiUrl: string, getToken: () => string | undefined): void {
  client.setConfig({ baseURL: apiUrl.replace(/\/+$/, ''), auth: getToken, timeout: REQUEST_TIMEOUT_MS });
}

/** For requests that bypass the generated client: images, downloads and the socket. */
export function buildApiUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}

export function buildAuthHeaders(token: string | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}
