import { actions, control } from './calls';
import { el, section, type Panel } from './dom';

const SWITCHES = {
  unavailable: 'The API answers 503',
  loseReplies: 'The API acts, then drops the connection',
  vehicleSuspended: 'Activation finds the vehicle suspended',
  mailDown: 'The mail server is down',
};
const PAYMENTS = {
  succeed: 'Succeed',
  decline: 'Are declined',
  unreachable: 'Are unreachable',
  lose_reply: 'Lose their replies',
};

type Faults = Record<string, boolean | number | string | undefined>;

const setting = (label: string, input: HTMLElement): HTMLElement =>
  el('label', { className: 'setting' }, el('span', {}, label), input);

export function faultsPanel(): Panel {
  const switches = Object.entries(SWITCHES).map(([name, label]) => ({
    name,
    label,
    box: el('input', { type: 'checkbox' }),
  }));
  const delay = el('input', { type: 'number', min: '0', step: '500' });
  const payments = el(
    'select',
    {},
    ...Object.entries(PAYMENTS).map(([value, text]) => new Option(text, value)),
  );
  const { error, run } = actions();

  const element = section(
    'Faults',
    ...switches.map(({ label, box }) => setting(label, box)),
    setting('Delay, in milliseconds', delay),
    setting('Payments', payments),
    error,
  );
  let edits = 0;
  element.addEventListener('change', () => {
    edits += 1;
    const faults = {
      ...Object.fromEntries(switches.map(({ name, box }) => [name, box.checked])),
      delayMs: Number(delay.value),
      payments: payments.value,
    };
    run(() => control('PUT', '/faults', faults));
  });

  return {
    element,
    async refresh() {
      const editsBefore = edits;
      const faults = await control<Faults>('GET', '/faults');
      // A reply from before the latest edit would undo it on screen.
      if (edits !== editsBefore) return;
      for (const { name, box } of switches) box.checked = faults[name] === true;
      if (document.activeElement !== delay) delay.value = String(faults.delayMs ?? 0);
      const mode = String(faults.payments ?? 'succeed');
      if (payments.value !== mode) payments.value = mode;
    },
  };
}
