import { useEffect, useState } from 'react';
import { CODE_LIFETIME_MINUTES } from '../../lib/contract/auth';
import { MINUTE_MS } from '../../lib/domain/time';
import type { AwaitedCode, Note } from '../../lib/platform/sign-in-notes';

interface CodeWait {
  awaited: AwaitedCode | null;
  startWaiting: (email: string) => Promise<void>;
  stopWaiting: () => void;
}

/** Where a code was sent. A restart does not forget it for as long as the code works. */
export function useAwaitedCode(note: Note<AwaitedCode>): CodeWait {
  const [awaited, setAwaited] = useState<AwaitedCode | null>(null);
  useEffect(() => {
    void note.read().then((stored) => {
      if (!stored) return;
      if (Date.now() < stored.untilMs) setAwaited((newer) => newer ?? stored);
      else void note.erase();
    });
  }, [note]);

  return {
    awaited,
    async startWaiting(email) {
      const untilMs = Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS;
      const sent = { email, untilMs, attemptId: awaited?.attemptId ?? crypto.randomUUID() };
      await note.write(sent);
      setAwaited(sent);
    },
    stopWaiting() {
      setAwaited(null);
      void note.erase();
    },
  };
}
