import * as z from 'zod/mini';
import { asciiDigits, tidy } from '../domain/text';
import { MAX_PHONE_TOKENS } from './account';
import { id } from './common';

export const CODE_LIFETIME_MINUTES = 10;
/** An address is sent a code this often at most. Half a code's life, so at most two are live. */
export const CODE_PACE_MINUTES = CODE_LIFETIME_MINUTES / 2;
/** The code for the app stores' reviewers is all digits too, so that the same keypad types it. */
export const REVIEW_CODE_DIGITS = 24;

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
    z.regex(new RegExp(`^(\\d{6}|\\d{${REVIEW_CODE_DIGITS}})$`), CODE_MESSAGE),
  ),
  /** Random, and kept by the phone. A spent code works again for the attempt that spent it. */
  attemptId: z.optional(id),
});

export const verifyRequest = z.object({ email, ...confirmationRequest.shape });

/** From the replies to this phone's earlier sign-ins. */
const phoneTokens = z.optional(z.array(z.string()).check(z.maxLength(MAX_PHONE_TOKENS)));

export const signInCodeRequest = z.object({ email, phoneTokens });

export const signInRequest = z.object({ ...verifyRequest.shape, phoneTokens });
