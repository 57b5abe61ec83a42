import { API_PREFIX } from '../../src/lib/contract/common';

export interface Reply {
  status: number;
  /** Parsed when it is JSON, and otherwise a Buffer. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- Tests assert on its shape.
  body: any;
  headers: Headers;
}

type Call = (path: string, body?: unknown) => Promise<Reply>;
export type Client = Record<'get' | 'post' | 'put' | 'patch' | 'delete', Call>;

export async function send(
  method: string,
  url: string,
  body?: unknown,
  headers: Record<string, string> = {},
): Promise<Reply> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
    body: isJson ? JSON.stringify(body) : body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const parses = response.headers.get('content-type')?.includes('json') && bytes.length > 0;
  return {
    status: response.status,
    body: parses ? JSON.parse(bytes.toString()) : bytes,
    headers: response.headers,
  };
}

/** Paths are under `/api/v1`. One that already starts with it, as photo URLs do, works too. */
export function createClient(url: string, token?: string): Client {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  const call =
    (method: string): Call =>
    (path, body) =>
      send(method, url + (path.startsWith(API_PREFIX) ? '' : API_PREFIX) + path, body, headers);
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** The body of a step that a test only needs to have succeeded. */
export async function succeeded(pending: Reply | Promise<Reply>): Promise<Reply['body']> {
  const { status, body } = await pending;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
