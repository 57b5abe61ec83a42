import { referenceOf } from '../../src/lib/domain/session';
import { readHolds } from '../holds/holds';
import type { WriteEmail } from '../outbox/draft';
import type { HoldEmailKind } from '../outbox/kinds';
import { whomToContact } from '../policy/policy';
import { COVER_STAYS_OFF, RUNNING_COVER, whileLeaving } from './phrases';

export const HOLD_EMAILS: Record<HoldEmailKind, WriteEmail> = {
  async held({ db }, facts) {
    const holds = await readHolds(db, facts.userId);
    if (holds.length === 0) return null;
    return {
      subject: 'Your account is on hold',
      paragraphs: [
        `Your account is on hold, so you cannot switch cover on or renew it. ${RUNNING_COVER}`,
        ...holds.map(({ reason, sessionId }, at) =>
          [
            `${at === 0 ? 'The' : 'Another'} reason: ${reason}`,
            ...(sessionId ? [`The trip: ${referenceOf(sessionId)}`] : []),
          ].join('\n'),
        ),
        `To have the hold lifted, contact ${whomToContact(facts.policy)}.`,
        whileLeaving(facts),
      ],
    };
  },

  async released({ db }, facts) {
    if ((await readHolds(db, facts.userId)).length > 0) return null;
    return {
      subject: 'The hold on your account is lifted',
      paragraphs: [
        'We have lifted the hold on your account.',
        COVER_STAYS_OFF,
        whileLeaving(facts),
      ],
    };
  },
};
