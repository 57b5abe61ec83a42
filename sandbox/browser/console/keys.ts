import { SCOPES } from '../../../src/lib/contract/back-office';
import { actions, control } from './calls';
import { el, note, row, section, type Panel } from './dom';

export function keysPanel(): Panel {
  const made = el('p', { role: 'status', className: 'key' });
  const { error, button } = actions();
  const buttons = SCOPES.map((scope) =>
    button(scope, async () => {
      const { key } = await control<{ key: string }>('POST', '/keys', { scopes: [scope] });
      made.textContent = `INSURER_KEY=${key}`;
    }),
  );
  const help = note('Make a key with one scope, to see what a member of staff could do with it.');
  return {
    element: section('Keys', el('div', {}, help, row(...buttons), made, error)),
    refresh: () => Promise.resolve(),
  };
}
