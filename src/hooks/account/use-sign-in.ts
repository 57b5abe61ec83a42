import { keepPhoneToken, readPhoneTokens } from '../../lib/platform/phone-tokens';
import { deletionReceiptNote, signInCodeNote } from '../../lib/platform/sign-in-notes';
import { useServices } from '../use-services';
import { useAwaitedCode } from './use-awaited-code';

export interface SignInSteps {
  /** The address whose code is awaited. */
  sentTo: string | null;
  requestCode: (email: string) => Promise<void>;
  verify: (code: string) => Promise<void>;
  startOver: () => void;
}

export function useSignIn(): SignInSteps {
  const { api, signIn } = useServices();
  const { awaited, startWaiting, stopWaiting } = useAwaitedCode(signInCodeNote);

  return {
    sentTo: awaited?.email ?? null,
    async requestCode(email) {
      await api.requestCode(email, await readPhoneTokens());
      await startWaiting(email);
    },
    async verify(code) {
      if (!awaited) return;
      const { email, attemptId } = awaited;
      const grant = await api.verifyCode(email, code, attemptId, await readPhoneTokens());
      await keepPhoneToken(grant.phoneToken);
      await signIn(grant.customToken);
      await Promise.all([signInCodeNote.erase(), deletionReceiptNote.erase()]);
    },
    startOver: stopWaiting,
  };
}
