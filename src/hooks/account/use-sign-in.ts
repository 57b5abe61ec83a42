import { useEffect, useState } from 'react';
import { CODE_LIFETIME_MINUTES } from '../../lib/contract/auth';
import { MINUTE_MS } from '../../lib/domain/time';
import {
  awaitedCodeNote,
  deletionReceiptNote,
  type AwaitedCode,
} from '../../lib/platform/sign-in-notes';
import { useServices } from '../use-services';

export interface SignInSteps {
  /** The address whose code is awaited, which a restart does not forget. */
  sentTo: string | null;
  requestCode: (email: string) => Promise<void>;
  verify: (code: string) => Promise<void>;
  startOver: () => void;
}

export function useSignIn(): SignInSteps {
  const { api, signIn } = useServices();
  const [awaited, setAwaited] = useState<AwaitedCode | null>(null);
  useEffect(() => {
    void awaitedCodeNote.read().then((stored) => {
      if (!stored) return;
      if (Date.now() < stored.untilMs) setAwaited((newer) => newer ?? stored);
      else void awaitedCodeNote.erase();
    });
  }, []);

  return {
    sentTo: awaited?.email ?? null,
    async requestCode(email) {
      await api.requestCode(email);
      const untilMs = Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS;
      const sent = { email, untilMs, attemptId: awaited?.attemptId ?? crypto.randomUUID() };
      await awaitedCodeNote.write(sent);
      setAwaited(sent);
    },
    async verify(code) {
      if (!awaited) return;
      const { customToken } = await api.verifyCode(awaited.email, code, awaited.attemptId);
      await signIn(customToken);
      await Promise.all([awaitedCodeNote.erase(), deletionReceiptNote.erase()]);
    },
    startOver() {
      setAwaited(null);
      void awaitedCodeNote.erase();
    },
  };
}
