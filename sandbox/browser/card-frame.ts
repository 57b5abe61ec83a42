import { isCardNumber, TEST_CARDS } from '../airwallex/test-cards';
import type { FromFrame, ToFrame } from '../airwallex/frame-messages';

// Runs inside the stand-in's frame. As with Airwallex's, the page around it never sees the card.

const digitsOf = (text: string): string => text.replace(/\D/g, '');

function expiryProblem(digits: string): string | null {
  const [month, year] = [Number(digits.slice(0, 2)), 2000 + Number(digits.slice(2))];
  if (digits.length < 4 || month < 1 || month > 12) return 'Enter the expiry as month and year.';
  return new Date(year, month) <= new Date() ? 'This card has expired.' : null;
}

const FIELDS = [
  {
    id: 'number',
    sample: TEST_CARDS.succeeds,
    format: (digits: string) => digits.slice(0, 19).replace(/(\d{4})(?=\d)/g, '$1 '),
    problem: (digits: string) => (isCardNumber(digits) ? null : 'Check the card number.'),
  },
  {
    id: 'expiry',
    sample: `12${(new Date().getFullYear() + 4) % 100}`,
    format: (digits: string) => digits.slice(0, 4).replace(/^(\d\d)(?=\d)/, '$1 / '),
    problem: expiryProblem,
  },
  {
    id: 'cvc',
    sample: '123',
    format: (digits: string) => digits.slice(0, 4),
    problem: (digits: string) => (digits.length < 3 ? 'Enter the CVC’s 3 or 4 digits.' : null),
  },
].map((field) => ({ ...field, input: document.getElementById(field.id) as HTMLInputElement }));

const parentOrigin = new URLSearchParams(location.search).get('origin') ?? location.origin;
const tell = (message: FromFrame): void => parent.postMessage(message, parentOrigin);

function report(): void {
  const states = FIELDS.map(({ input, problem }) => {
    const message = problem(digitsOf(input.value));
    // A field is judged once something has been typed in it and it has been left.
    const shown = input.value !== '' && input !== document.activeElement ? message : null;
    input.ariaInvalid = String(shown !== null);
    return { message, shown };
  });
  const message = states.find(({ shown }) => shown !== null)?.shown;
  tell({
    type: 'change',
    detail: {
      completed: states.every((state) => state.message === null),
      empty: FIELDS.every(({ input }) => input.value === ''),
      error: message ? { code: 'invalid', message } : undefined,
    },
  });
}

async function confirm(request: ToFrame): Promise<{ ok: boolean; body: object }> {
  if (FIELDS.some(({ input, problem }) => problem(digitsOf(input.value)))) {
    return { ok: false, body: { code: 'invalid', message: 'The card is incomplete' } };
  }
  const [number, expiry] = FIELDS.map(({ input }) => digitsOf(input.value));
  try {
    const response = await fetch('frame/confirm', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...request, number, expiry }),
    });
    return { ok: response.ok, body: (await response.json()) as object };
  } catch {
    return { ok: false, body: { message: 'Network error' } };
  }
}

for (const { input, format } of FIELDS) {
  input.addEventListener('input', () => {
    // Reformatting would move the caret away from a correction in the middle.
    if (input.selectionStart === input.value.length) input.value = format(digitsOf(input.value));
    report();
  });
  input.addEventListener('blur', report);
}
document.getElementById('fill')?.addEventListener('click', () => {
  for (const { input, format, sample } of FIELDS) input.value = format(sample);
  report();
});
addEventListener('message', ({ source, origin, data }: MessageEvent<ToFrame>) => {
  if (source !== parent || origin !== parentOrigin) return;
  void confirm(data).then((answer) => tell({ type: 'answer', ...answer }));
});

document.documentElement.classList.toggle('dark', location.hash === '#dark');
new ResizeObserver(() => tell({ type: 'size', heightPx: document.body.scrollHeight })).observe(
  document.body,
);
tell({ type: 'ready' });
