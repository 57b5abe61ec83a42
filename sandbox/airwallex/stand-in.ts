import type { FastifyInstance } from 'fastify';
import { SANDBOX_PREFIX } from '../paths';
import { Account } from './account';
import { apiRoutes, type Interceptor } from './api';
import { booksOf, type Movement } from './books';
import { framePage } from './frame-page';
import { recordAttempt, type Gateway, type Verdict } from './gateway';
import { ApiError, newId, type Consent, type Intent, type Refund } from './objects';
import type { OperationName } from './operations';
import {
  isOpenChargeback,
  LOST,
  makeDispute,
  makeRefund,
  saveDispute,
  saveRefund,
  type DisputeTurn,
} from './returns';
import { saveCard } from './save-card';
import { TEST_CARDS } from './test-cards';
import { createWebhooks, type WebhookMode } from './webhooks';

interface Options {
  directory: string;
  clientId: string;
  apiKey: string;
  webhookSecret: string;
  webhookUrl: () => string;
  now?: () => number;
}

type PaymentsMode = 'succeed' | 'decline' | 'unreachable' | 'lose_reply';

export interface AirwallexControls {
  /** `decline` spares the saving of cards. `lose_reply` drops the replies of calls that move money. */
  setPayments(mode: PaymentsMode): void;
  books(): Movement[];
  /** What the framed form does. It rejects when the card is refused. */
  confirmCardSetup(intentId: string, clientSecret: string, cardNumber?: string): Promise<void>;
  /** What Airwallex's dashboard does, and a bank. With no amount, all that is left goes back. */
  refund(sessionId: string, amount?: string): Promise<void>;
  dispute(sessionId: string, amount?: string, turn?: DisputeTurn): Promise<string>;
  /** Ends the trip's open chargebacks. It rejects when there is none. */
  decideDispute(sessionId: string, status: 'WON' | 'LOST'): Promise<void>;
  close(): Promise<void>;

  // The rest is for tests.
  setWebhooks(mode: WebhookMode): void;
  webhooksTried(): Promise<void>;
  /** Airwallex's documents disagree on what a repeated request id gets, so both are offered. */
  setRepeats(mode: 'reject' | 'replay'): void;
  /** Nor do they say whether a request that is refused uses up its id. */
  setRefusedIds(mode: 'used' | 'free'): void;
  /** Makes the key a scoped one, without access to these. */
  denyKey(...operations: OperationName[]): void;
  setRefunds(status: Gateway['refundsBecome']): void;
  intercept(interceptor: Interceptor | null): void;
  /** Decides the next attempts to charge a session. */
  script(sessionId: string, ...verdicts: Verdict[]): void;
  /** Ends an attempt that was left pending. */
  conclude(intentId: string, verdict: Verdict): void;
  failRefund(refundId: string): void;
  moveDispute(disputeId: string, turn: DisputeTurn): void;
  intentsOf(sessionId: string): Intent[];
  refundsOf(intentId: string): Refund[];
  consentOf(setupIntentId: string): Consent;
}

/** Airwallex's API and its framed card form, under `/sandbox/airwallex`. */
export function airwallexStandIn(app: FastifyInstance, options: Options): AirwallexControls {
  const account = new Account();
  const webhooks = createWebhooks(options.webhookSecret, options.webhookUrl);
  const gateway: Gateway = {
    account,
    webhooks,
    now: options.now ?? Date.now,
    declining: false,
    scripts: new Map(),
    refundsBecome: 'SETTLED',
  };
  let payments: PaymentsMode = 'succeed';
  let replays = false;
  let freesRefusedIds = false;
  let denied: OperationName[] = [];
  let interceptor: Interceptor | null = null;

  const intercept: Interceptor = async (call, perform) => {
    if (payments === 'unreachable') return 'drop';
    const movesMoney = call.name === 'confirmIntent' || call.name === 'createRefund';
    const loses = payments === 'lose_reply' && movesMoney;
    const answer = await (interceptor ? interceptor(call, perform) : perform());
    return loses ? 'drop' : answer;
  };

  function paymentOf(sessionId: string): Intent {
    const paid = account.list('intent', sessionId).find(({ status }) => status === 'SUCCEEDED');
    if (!paid) throw new ApiError(400, 'resource_not_found');
    return paid;
  }
  const major = (amount?: string): number | undefined => (amount ? Number(amount) : undefined);

  app.register(
    async (scope) => {
      await account.open(options.directory);
      apiRoutes(scope, gateway, {
        ...options,
        intercept,
        replays: () => replays,
        freesRefusedIds: () => freesRefusedIds,
        mayCall: (name) => !denied.includes(name),
      });
      framePage(scope);
    },
    { prefix: `${SANDBOX_PREFIX}/airwallex` },
  );

  return {
    setPayments(mode) {
      payments = mode;
      gateway.declining = mode === 'decline';
    },
    books: () => booksOf(account),
    async confirmCardSetup(intentId, clientSecret, number = TEST_CARDS.succeeds) {
      const consent = { next_triggered_by: 'merchant', merchant_trigger_reason: 'unscheduled' };
      saveCard(gateway, {
        intent_id: intentId,
        client_secret: clientSecret,
        number,
        payment_consent: consent,
      });
      await account.commit();
    },
    async refund(sessionId, amount) {
      const { id } = paymentOf(sessionId);
      makeRefund(gateway, {
        request_id: newId('web'),
        payment_intent_id: id,
        amount: major(amount),
      });
      await account.commit();
    },
    async dispute(sessionId, amount, turn = LOST) {
      const { id } = makeDispute(gateway, paymentOf(sessionId), major(amount), turn);
      await account.commit();
      return id;
    },
    async decideDispute(sessionId, status) {
      const open = account.list('dispute', paymentOf(sessionId).id).filter(isOpenChargeback);
      if (open.length === 0) throw new ApiError(400, 'dispute_not_found');
      for (const dispute of open) saveDispute(gateway, { ...dispute, status });
      await account.commit();
    },
    close() {
      webhooks.close();
      return account.commit();
    },

    setWebhooks: (mode) => void (webhooks.mode = mode),
    webhooksTried: () => webhooks.tried(),
    setRepeats: (mode) => void (replays = mode === 'replay'),
    setRefusedIds: (mode) => void (freesRefusedIds = mode === 'free'),
    denyKey: (...operations) => void (denied = operations),
    setRefunds: (status) => void (gateway.refundsBecome = status),
    intercept: (next) => void (interceptor = next),
    script: (sessionId, ...verdicts) => void gateway.scripts.set(sessionId, verdicts),
    conclude(intentId, verdict) {
      recordAttempt(gateway, account.get('intent', intentId), { ...verdict, error: undefined });
    },
    failRefund(refundId) {
      saveRefund(gateway, { ...account.get('refund', refundId), status: 'FAILED' });
    },
    moveDispute: (id, turn) =>
      void saveDispute(gateway, { ...account.get('dispute', id), ...turn }),
    intentsOf: (sessionId) => account.list('intent', sessionId),
    refundsOf: (intentId) => account.list('refund', intentId),
    consentOf: (id) => account.get('consent', account.get('intent', id).payment_consent_id ?? ''),
  };
}
