import { CHANGED } from './console/calls';
import { clockPanel } from './console/clock';
import { el, note } from './console/dom';
import { faultsPanel } from './console/faults';
import { keysPanel } from './console/keys';
import { mailPanel } from './console/mail';
import { paymentsPanel } from './console/payments';
import './console/style.css';
import { vehiclesPanel } from './console/vehicles';

/** Soon enough that a code is there by the time its reader has changed tabs. */
const REFRESH_MS = 1500;

const columns = [
  [mailPanel(), vehiclesPanel()],
  [clockPanel(), faultsPanel(), paymentsPanel(), keysPanel()],
];
const away = el('p', { className: 'problem', role: 'status' });

document.body.append(
  el(
    'header',
    {},
    el(
      'div',
      {},
      el('h1', {}, 'Sandbox console'),
      note('Here you are the mailbox, the insurer and the bank. Nothing is real.'),
    ),
    el('a', { href: '/', target: '_blank' }, 'Open the app'),
  ),
  away,
  el('main', {}, ...columns.map((panels) => el('div', {}, ...panels.map((p) => p.element)))),
);

async function refresh(): Promise<void> {
  away.textContent = await Promise.all(columns.flat().map((panel) => panel.refresh())).then(
    () => '',
    () => 'The sandbox is not answering. Start it again, and this page will catch up.',
  );
}

async function keepRefreshing(): Promise<void> {
  if (!document.hidden) await refresh();
  setTimeout(() => void keepRefreshing(), REFRESH_MS);
}

addEventListener(CHANGED, () => void refresh());
document.addEventListener('visibilitychange', () => void refresh());
void keepRefreshing();
