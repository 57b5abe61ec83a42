import type { ReactNode } from 'react';
import { count } from '../../lib/display/words';
import { Cell } from '../../ui/Group';

/** Rows of a group, for a rider who is thinking of having their data deleted. */
export function WhatIsErased({ waitDays }: { waitDays: number }): ReactNode {
  return (
    <>
      <Cell>
        After {count(waitDays, 'day')}, your profile, cards, vehicles and photos are erased, and we
        e-mail you when that is done. Until erasure begins, you can sign in and withdraw the
        request.
      </Cell>
      <Cell>
        If you have had cover, the insurer keeps what the law requires: your trips, charges and
        debts, and the identity, vehicles and photos that prove them.
      </Cell>
    </>
  );
}
