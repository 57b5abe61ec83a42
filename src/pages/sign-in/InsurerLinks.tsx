import type { ReactNode } from 'react';
import { useInsurerHelp } from '../../hooks/account/use-insurer-help';
import { Group } from '../../ui/Group';
import { PrivacyNoticeRow, SupportRows } from '../shared/InsurerRows';

/** The privacy notice before an address is given, and support for a rider whom no code reaches. */
export function InsurerLinks({ isAwaitingCode }: { isAwaitingCode: boolean }): ReactNode {
  const insurer = useInsurerHelp();
  if (insurer === null || insurer === 'unanswered') return null;
  if (!isAwaitingCode) {
    return (
      insurer.privacyNoticeUrl && (
        <Group>
          <PrivacyNoticeRow insurer={insurer} />
        </Group>
      )
    );
  }
  return (
    (insurer.supportPhone ?? insurer.supportEmail) && (
      <Group title="Lost access to that mailbox?">
        <SupportRows insurer={insurer} />
      </Group>
    )
  );
}
