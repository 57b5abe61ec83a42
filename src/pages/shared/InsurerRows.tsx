import { ExternalLink, Mail, Phone } from 'lucide-react';
import type { ReactNode } from 'react';
import type { InsurerHelp } from '../../lib/contract/insurer';
import { dialUrl } from '../../lib/display/dial';
import { OutsideRow } from '../../ui/OutsideRow';

interface Props {
  insurer: InsurerHelp;
}

export function SupportRows({ insurer: { supportPhone, supportEmail } }: Props): ReactNode {
  return (
    <>
      {supportPhone && (
        <OutsideRow icon={Phone} href={dialUrl(supportPhone)} detail={supportPhone}>
          Call support
        </OutsideRow>
      )}
      {supportEmail && (
        <OutsideRow
          icon={Mail}
          href={`mailto:${supportEmail.split('@').map(encodeURIComponent).join('@')}`}
          detail={supportEmail}
        >
          Write to support
        </OutsideRow>
      )}
    </>
  );
}

export function PrivacyNoticeRow({ insurer: { privacyNoticeUrl } }: Props): ReactNode {
  return (
    privacyNoticeUrl && (
      <OutsideRow icon={ExternalLink} href={privacyNoticeUrl} detail="Needs a connection">
        Privacy notice
      </OutsideRow>
    )
  );
}
