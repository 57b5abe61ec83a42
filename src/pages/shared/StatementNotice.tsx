import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Statement } from '../../lib/wording/message';
import { Notice } from '../../ui/Notice';

interface Props {
  statement: Statement;
  icon?: LucideIcon;
  actions?: ReactNode;
}

export function StatementNotice({ statement: { tone, title, body }, ...rest }: Props): ReactNode {
  return (
    <Notice tone={tone} title={title} {...rest}>
      {body}
    </Notice>
  );
}
