import { actions, control, type Info } from './calls';
import { el, note, row, section, type Panel } from './dom';

const STEPS_IN_MINUTES = { '20 min': 20, '1 hour': 60, '1 day': 24 * 60, '73 hours': 73 * 60 };

const format = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
});

export function clockPanel(): Panel {
  const time = el('p', { className: 'time' });
  const { error, run } = actions();
  const buttons = Object.entries(STEPS_IN_MINUTES).map(([label, minutes]) => {
    const advance = (): Promise<unknown> =>
      control('POST', '/clock', { advanceSeconds: minutes * 60 });
    return el('button', { onclick: () => run(advance) }, `+ ${label}`);
  });
  return {
    element: section(
      'Clock',
      el(
        'div',
        {},
        time,
        note('It only moves forward. Due work runs at once.'),
        row(...buttons),
        error,
      ),
    ),
    async refresh() {
      const { now } = await control<Info>('GET', '/info');
      time.textContent = `${format.format(new Date(now))} UTC`;
    },
  };
}
