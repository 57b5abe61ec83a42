import { succeeded, type Client } from './client';

export interface Operation {
  /** Such as `GET /sessions/{id}`. */
  name: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Under `/api/v1`. */
  path: string;
  /** Empty for a public route. */
  schemes: string[];
  bodyTypes: string[];
}

interface Described {
  security: object[];
  requestBody?: { content: object };
}

/** Every route in the OpenAPI document, so that a test of all of them also meets new ones. */
export async function listOperations(client: Client): Promise<Operation[]> {
  const { paths } = await succeeded(client.get('/openapi.json'));
  return Object.entries<Record<string, Described>>(paths).flatMap(([fullPath, methods]) =>
    Object.entries(methods).map(([method, { security, requestBody }]) => {
      const path = fullPath.replace('/api/v1', '');
      return {
        name: `${method.toUpperCase()} ${path}`,
        method: method as Operation['method'],
        path,
        schemes: security.flatMap(Object.keys),
        bodyTypes: Object.keys(requestBody?.content ?? {}),
      };
    }),
  );
}
