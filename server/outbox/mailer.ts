/** Plain text only, so that nothing a rider typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close(): void;
}

/**
 * A 5xx to the recipient's mailbox. Any other is the operator's to mend: relays refuse on policy
 * with 5.7.x, and some report an unverified sender only after the message has been sent.
 */
export function isRefusedForGood(error: unknown): boolean {
  const {
    responseCode = 0,
    command,
    response = '',
  } = error as { responseCode?: number; command?: string; response?: string };
  return responseCode >= 500 && command === 'RCPT TO' && !/\b5\.7\.\d/.test(response);
}
