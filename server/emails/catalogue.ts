import type { Context } from '../context';
import type { Handlers } from '../jobs/jobs';
import type { WriteEmail } from '../outbox/draft';
import type { EmailKind } from '../outbox/kinds';
import { sendEmail } from '../outbox/send';
import { addressChanged } from './address';
import { cardExpiring } from './card';
import { COVER_EMAILS } from './cover';
import { DELETION_EMAILS } from './deletion';
import { HOLD_EMAILS } from './hold';
import { licenceExpiring } from './licence';
import { tripMoney } from './money';
import { newTerms } from './terms';
import { VEHICLE_EMAILS } from './vehicle';

/** To add an e-mail, name it in `outbox/kinds.ts`, write it in this folder and list it here. */
const EMAILS: Record<EmailKind, WriteEmail> = {
  ...COVER_EMAILS,
  ...VEHICLE_EMAILS,
  ...HOLD_EMAILS,
  ...DELETION_EMAILS,
  trip_money: tripMoney,
  card_expiring: cardExpiring,
  licence_expiring: licenceExpiring,
  address_changed: addressChanged,
  new_terms: newTerms,
};

export function emailHandlers(ctx: Context): Pick<Handlers, 'email'> {
  return { email: (queued) => sendEmail(ctx, queued, EMAILS[queued.kind]) };
}
