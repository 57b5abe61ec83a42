import type { Problem } from '../../../src/lib/contract/problems';
import { SANDBOX_PREFIX, SKIP_FAULTS_HEADER } from '../../paths';
import { el } from './dom';

export interface Info {
  now: string;
  insurerKey: string;
}

/** Fired on `window` after an action, so that its effects show without waiting for the timer. */
export const CHANGED = 'sandbox-changed';

async function call<Reply>(method: string, url: string, body?: object, key = ''): Promise<Reply> {
  const response = await fetch(url, {
    method,
    headers: {
      [SKIP_FAULTS_HEADER]: '1',
      ...(body && { 'content-type': 'application/json' }),
      ...(key && { authorization: `Bearer ${key}` }),
    },
    body: body && JSON.stringify(body),
  });
  const reply: unknown = await response.json();
  if (!response.ok) throw new Error((reply as Problem).detail);
  return reply as Reply;
}

export function control<Reply>(method: string, path: string, body?: object): Promise<Reply> {
  return call(method, SANDBOX_PREFIX + path, body);
}

export async function insurer<Reply>(method: string, path: string, body?: object): Promise<Reply> {
  const { insurerKey } = await control<Info>('GET', '/info');
  return call(method, `/api/v1/insurer${path}`, body, insurerKey);
}

/** Runs what the user asks for, and shows a failure in `error`, beside the controls. */
export function actions(): { error: HTMLElement; run: (action: () => Promise<unknown>) => void } {
  const error = el('p', { className: 'problem', role: 'alert' });
  return {
    error,
    run(action) {
      error.textContent = '';
      void action()
        .catch((failure: Error) => (error.textContent = failure.message))
        .finally(() => dispatchEvent(new Event(CHANGED)));
    },
  };
}
