import * as z from 'zod/mini';
import { isProcessorError } from '../../settlement/processor';
import type { Client } from './client';

/** Every endpoint that the adapter calls. */
const ENDPOINTS = [
  'GET /customers',
  'POST /customers/create',
  'GET /payment_consents/:id',
  'POST /payment_consents/:id/disable',
  'GET /payment_methods/:id',
  'POST /payment_methods/:id/disable',
  'GET /payment_intents',
  'GET /payment_intents/:id',
  'POST /payment_intents/create',
  'POST /payment_intents/:id/confirm',
  'POST /payment_intents/:id/cancel',
  'GET /refunds',
  'POST /refunds/create',
  'GET /payment_disputes',
];

/** The id names nothing and the body lacks the required `request_id`, so no call can take effect. */
async function isDenied(client: Client, endpoint: string): Promise<boolean> {
  const [method, path = ''] = endpoint.split(' ');
  const body = method === 'POST' ? {} : undefined;
  try {
    await client({ path, id: 'none', body, reply: z.unknown(), urgent: true });
    return false;
  } catch (error) {
    if (!isProcessorError(error, 'rejected') || error.code.startsWith('credentials')) throw error;
    return error.status === 401 || error.status === 403;
  }
}

export async function deniedEndpoints(client: Client): Promise<string[]> {
  const denied: string[] = [];
  for (const endpoint of ENDPOINTS) if (await isDenied(client, endpoint)) denied.push(endpoint);
  return denied;
}
