import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { NoticeText } from '../../lib/wording/notice-text';
import { Notice } from '../../ui/Notice';

interface Props {
  notice: NoticeText;
  icon?: LucideIcon;
  actions?: ReactNode;
}

export function WordedNotice({ notice: { tone, title, body }, ...rest }: Props): ReactNode {
  return (
    <Notice tone={tone} title={title} {...rest}>
      {body}
    </Notice>
  );
}
