import type { Session } from '../../src/lib/contract/session';
import { proofOf } from '../../src/lib/wording/proof';
import { formatWhen, formatZonedDateTime } from '../../src/lib/display/time';
import { DAY_MS } from '../../src/lib/domain/time';
import type { Phone } from './phone';
import { notificationsOn } from './screen';
import type { Witness } from './witness';

/** The moment that a notification's words foretell, by the server's session. */
function foretoldMs(text: string, { startedAt, autoOffAt }: Session): number | null {
  const daysOver = ['first', 'second', 'third'].findIndex((nth) => text.includes(`its ${nth} day`));
  if (daysOver >= 0) return Date.parse(startedAt!) + daysOver * DAY_MS;
  return /\bswitches off\b/.test(text) ? Date.parse(autoOffAt!) : null;
}

/** For a phone that has caught up: each time in its notifications and proofs is the server's. */
export function checkTimes(witness: Witness, phone: Phone, sessions: Session[]): void {
  const sessionOf = (wanted?: string) => sessions.find(({ id }) => id === wanted);

  for (const { sessionId, text, atMs } of notificationsOn(phone)) {
    const session = sessionOf(sessionId);
    if (!session || !/\d:\d\d/.test(text)) continue;
    const momentMs = foretoldMs(text, session);
    const isRight = momentMs && atMs! < momentMs && text.includes(formatWhen(momentMs, atMs!));
    witness.require(isRight, `“${text}” gave the wrong time for ${sessionId}`);
  }

  for (const session of sessions.filter(({ state }) => state === 'active')) {
    const shown = phone.switchOf(session.vehicleId);
    if (shown?.state !== 'on') continue;
    const next = sessionOf(session.renewal?.id);
    const moments = {
      Started: session.startedAt,
      Renews: next?.startedAt,
      'Latest end': (next ?? session).autoOffAt,
    };
    for (const [label, time] of proofOf(shown, []).times) {
      const isRight = moments[label] && time === formatZonedDateTime(Date.parse(moments[label]));
      witness.require(isRight, `The proof of ${session.id} said “${label} ${time}”, untruly`);
    }
  }
}
