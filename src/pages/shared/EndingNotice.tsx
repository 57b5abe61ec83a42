import type { ReactNode } from 'react';
import type { Ending } from '../../lib/cover/displayed';
import { formatWhen } from '../../lib/display/time';
import { Notice } from '../../ui/Notice';

/** What a rider needs to know about an off that the server has not confirmed. */
export function EndingNotice({ ending, nowMs }: { ending: Ending; nowMs: number }): ReactNode {
  const { saved, endsAtMs, failure } = ending;
  if (!saved) {
    return (
      <Notice tone="problem" title="This phone could not save your switch-off">
        Keep the app open until it has been sent. If the app closes first, the cost keeps rising.
      </Notice>
    );
  }
  return (
    <Notice tone="waiting" title={failure ? 'Switch-off not sent yet' : 'Sending your switch-off'}>
      {endsAtMs === null
        ? 'This phone’s clock was changed, so billing stops when your switch-off reaches us.'
        : `Cover and billing stopped ${formatWhen(endsAtMs, nowMs)}.`}
      {failure && ' It is saved on this phone, and is sent when the app next has a connection.'}
    </Notice>
  );
}
