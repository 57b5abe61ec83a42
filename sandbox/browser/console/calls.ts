import type { Problem } from '../../../src/lib/contract/problems';
import { SANDBOX_PREFIX, SKIP_FAULTS_HEADER } from '../../paths';
import { el } from './dom';

export interface Info {
  now: string;
  insurerKey: string;
}

/** Fired on `window` after an action, so that its effects show without waiting for the timer. */
export const CHANGED = 'sandbox-changed';

async function send(method: string, url: string, body?: object, key = ''): Promise<Response> {
  const response = await fetch(url, {
    method,
    headers: {
      [SKIP_FAULTS_HEADER]: '1',
      ...(body && { 'content-type': 'application/json' }),
      ...(key && { authorization: `Bearer ${key}` }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(((await response.json()) as Problem).detail);
  return response;
}

export async function control<Reply>(method: string, path: string, body?: object): Promise<Reply> {
  return (await send(method, SANDBOX_PREFIX + path, body)).json() as Promise<Reply>;
}

async function sendAsInsurer(method: string, url: string, body?: object): Promise<Response> {
  return send(method, url, body, (await control<Info>('GET', '/info')).insurerKey);
}

export async function insurer<Reply>(method: string, path: string, body?: object): Promise<Reply> {
  return (await sendAsInsurer(method, `/api/v1/insurer${path}`, body)).json() as Promise<Reply>;
}

export const insurerPhoto = async (url: string): Promise<Blob> =>
  (await sendAsInsurer('GET', url)).blob();

interface Actions {
  /** Shows a failure, so it belongs beside the controls. */
  error: HTMLElement;
  run: (action: () => Promise<unknown>) => void;
  /** For what must not happen twice: it ignores the second click of a double click. */
  button: (label: string, action: () => Promise<unknown>) => HTMLButtonElement;
}

/** Runs what the user asks for. */
export function actions(): Actions {
  const error = el('p', { className: 'problem', role: 'alert' });
  const run: Actions['run'] = (action) => {
    error.textContent = '';
    void action()
      .catch((failure: Error) => (error.textContent = failure.message))
      .finally(() => dispatchEvent(new Event(CHANGED)));
  };
  return {
    error,
    run,
    button: (label, action) =>
      el('button', { onclick: ({ detail }) => detail < 2 && run(action) }, label),
  };
}
