import { useRef } from 'react';
import { useServices } from './use-services';

export interface SignInCalls {
  requestCode: (email: string) => Promise<unknown>;
  verify: (email: string, code: string) => Promise<void>;
}

export function useSignIn(): SignInCalls {
  const { api, signIn } = useServices();
  // A code works once, so its grant is kept for another try if Firebase cannot be reached.
  const granted = useRef<{ proof: string; customToken: string }>(null);

  return {
    requestCode: (email) => api.requestCode(email),
    async verify(email, code) {
      const proof = `${email} ${code}`;
      if (granted.current?.proof !== proof) {
        granted.current = { proof, ...(await api.verifyCode(email, code)) };
      }
      await signIn(granted.current.customToken);
    },
  };
}
