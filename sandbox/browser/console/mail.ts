import { control } from './calls';
import { el, liveList, note, section, type Panel } from './dom';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

const SHOWN = 5;

function drawMail({ to, subject, text }: Mail): HTMLElement {
  const code = /code/i.test(subject) ? /\b\d{6}\b/.exec(text)?.[0] : undefined;
  return el(
    'div',
    { className: 'mail' },
    el('details', {}, el('summary', {}, subject, note(to)), el('pre', {}, text)),
    code && el('strong', { className: 'code' }, code),
  );
}

export function mailPanel(): Panel {
  const list = liveList('Ask for a sign-in code in the app, and it will appear here.', drawMail);
  return {
    element: section('Mail', list.element),
    async refresh() {
      list.show((await control<{ items: Mail[] }>('GET', `/mail?limit=${SHOWN}`)).items);
    },
  };
}
