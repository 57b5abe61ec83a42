import type { ReactNode } from 'react';
import type { InsurerHelp } from '../../lib/contract/insurer';
import { Cell, Group } from '../../ui/Group';
import { WhatIsErased } from '../shared/WhatIsErased';

export function HowToDelete({ insurer }: { insurer: InsurerHelp }): ReactNode {
  return (
    <Group title="Deleting your data">
      <Cell>
        Sign in to Pay Per Use Vehicle, in the app or on its website, and switch any cover off. Then
        open Account and choose “Request data deletion”.
        {(insurer.supportEmail ?? insurer.supportPhone) &&
          ' If you cannot sign in, ask support to do it for you.'}
      </Cell>
      <WhatIsErased waitDays={insurer.deletionWaitDays} />
    </Group>
  );
}
