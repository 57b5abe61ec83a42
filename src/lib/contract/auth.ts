import * as z from 'zod/mini';
import { asciiDigits, tidy } from '../domain/text';
import { id } from './common';

export const CODE_LIFETIME_MINUTES = 10;

const EMAIL_MESSAGE = 'Enter an e-mail address, such as name@example.com.';
const CODE_MESSAGE = 'Enter the six digits from the e-mail.';

const email = z.string(EMAIL_MESSAGE).check(
  z.overwrite((typed) => tidy(typed).toLowerCase()),
  z.maxLength(254, { error: EMAIL_MESSAGE, abort: true }),
  // One mailbox in any script: nothing that a mail header could read as a list or a display name.
  z.regex(
    /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+(\.[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+)*@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u,
    EMAIL_MESSAGE,
  ),
);

export const codeRequest = z.object({ email });

export const confirmationRequest = z.object({
  code: z.string(CODE_MESSAGE).check(
    z.overwrite((typed) => asciiDigits(tidy(typed)).replace(/[ \p{Pd}]/gu, '')),
    z.regex(/^\d{6}$/, CODE_MESSAGE),
  ),
  /** Random, and kept by the phone. A spent code works again for the attempt that spent it. */
  attemptId: z.optional(id),
});

export const verifyRequest = z.object({ email, ...confirmationRequest.shape });
