import type { Payment } from '@airwallex/components-sdk';
import type { FromFrame, ToFrame } from '../airwallex/frame-messages';
import { CHALLENGE_CODE } from '../airwallex/test-cards';

// The part of @airwallex/components-sdk that the app uses, over the stand-in's framed form.

interface Card {
  mount(target: string | HTMLElement): HTMLElement | null;
  on(type: string, handler: (event: FromFrame) => void): void;
  confirm(request: ToFrame): Promise<object>;
  destroy(): void;
}

let initialised = false;

export function init(): Promise<void> {
  initialised = true;
  return Promise.resolve();
}

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: string,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
): HTMLElementTagNameMap[Tag] {
  const made = Object.assign(document.createElement(tag), properties);
  made.style.cssText = style;
  return made;
}

/** Draws the bank's 3-D Secure question. Cancelling it gives an empty code, which fails. */
function challenge(container: HTMLElement): Promise<string> {
  const control =
    'display:block;width:100%;min-height:44px;margin-top:8px;padding:0 12px;box-sizing:border-box;' +
    'border:1px solid;border-radius:10px;background:none;color:inherit;font:inherit';
  const panel = element('div', 'padding:16px', { role: 'group', ariaLabel: '3-D Secure' });
  const label = element('label', '', {
    textContent: `Code from your bank (use ${CHALLENGE_CODE})`,
  });
  const input = element('input', control, { inputMode: 'numeric' });
  const verify = element('button', control, { type: 'button', textContent: 'Verify' });
  const cancel = element('button', `${control};border:0`, {
    type: 'button',
    textContent: 'Cancel',
  });
  label.append(input);
  panel.append(label, verify, cancel);
  container.append(panel);
  input.focus();
  return new Promise<string>((resolve) => {
    verify.onclick = () => resolve(input.value.trim());
    cancel.onclick = () => resolve('');
    input.onkeydown = (event) => {
      if (event.key !== 'Enter') return;
      event.preventDefault();
      verify.click();
    };
  }).finally(() => panel.remove());
}

function createCard({ style, authFormContainer = '' }: Payment.CardElementOptions): Card {
  const url = new URL('../airwallex/frame', import.meta.url);
  url.searchParams.set('origin', location.origin);
  // The SDK has no dark mode, so light text is the only sign of one.
  if (/^#[c-f]/i.test(String(style?.base?.color))) url.hash = 'dark';
  const frame = element('iframe', 'display:block;width:100%;height:250px;border:0', {
    src: url.href,
    title: 'Card details',
  });
  const events = new EventTarget();
  const on: Card['on'] = (type, handler) =>
    events.addEventListener(type, (event) => handler((event as CustomEvent<FromFrame>).detail));
  let answered: ((answer: { ok: boolean; body: object }) => void) | undefined;

  function receive({ source, data }: MessageEvent<FromFrame>): void {
    if (source !== frame.contentWindow) return;
    if (data.type === 'size') frame.style.height = `${data.heightPx}px`;
    else if (data.type === 'answer') answered?.(data);
    else events.dispatchEvent(new CustomEvent(data.type, { detail: data }));
  }

  function submit(request: ToFrame): Promise<{ status?: string }> {
    return new Promise((resolve, reject) => {
      // eslint-disable-next-line @typescript-eslint/prefer-promise-reject-errors -- As the SDK does.
      answered = ({ ok, body }) => (ok ? resolve(body) : reject(body));
      frame.contentWindow?.postMessage(request, url.origin);
    });
  }

  return {
    on,
    mount(target) {
      const container = typeof target === 'string' ? document.getElementById(target) : target;
      addEventListener('message', receive);
      container?.append(frame);
      return container;
    },
    async confirm(request) {
      const intent = await submit(request);
      if (intent.status !== 'REQUIRES_CUSTOMER_ACTION') return intent;
      const code = await challenge(document.getElementById(authFormContainer) ?? document.body);
      return submit({ ...request, challenge_code: code });
    },
    destroy() {
      removeEventListener('message', receive);
      frame.remove();
    },
  };
}

export function createElement(_type: 'card', options: Payment.CardElementOptions): Promise<Card> {
  if (!initialised) return Promise.reject(new Error('Call init before createElement'));
  return Promise.resolve(createCard(options));
}
