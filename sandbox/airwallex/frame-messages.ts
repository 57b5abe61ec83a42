/** Asks the framed form to confirm an intent with the card that it holds. */
export interface ToFrame {
  intent_id?: string;
  client_secret: string;
  payment_consent?: object;
  challenge_code?: string;
}

export type FromFrame =
  | { type: 'ready' }
  | { type: 'size'; heightPx: number }
  | {
      type: 'change';
      detail: { completed: boolean; empty: boolean; error?: { code: string; message: string } };
    }
  | { type: 'answer'; ok: boolean; body: object };
