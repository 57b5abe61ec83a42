import * as z from 'zod/mini';
import { APP_VERSION, isOutdated } from '../src/lib/domain/app-version';

export type Environment = Record<string, string | undefined>;

export const required = z.string('is not set');

export function wholeNumber(min: number, max: number): z.ZodMiniType<number, string> {
  const inRange = (text: string): boolean => /^\d+$/.test(text) && +text >= min && +text <= max;
  return z.pipe(
    required.check(z.refine(inRange, `must be a whole number from ${min} to ${max}`)),
    z.transform(Number),
  );
}

export const port = wholeNumber(0, 65_535);

export function oneOf<const Choice extends string>(
  choices: readonly Choice[],
): z.ZodMiniType<Choice, string> {
  return z.pipe(required, z.enum(choices, `must be one of ${choices.join(', ')}`));
}

export const logLevel = oneOf(['debug', 'info', 'warn', 'error', 'silent']);

export function address(rule: string, accepts: (url: URL) => boolean): z.ZodMiniString<string> {
  return required.check(z.refine((text) => URL.canParse(text) && accepts(new URL(text)), rule));
}

export const databaseUrl = z
  .string('is not set: this needs PostgreSQL, since the embedded database is for the sandbox')
  .check(z.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'));

export function list<Item>(item: z.ZodMiniType<Item, string>): z.ZodMiniType<Item[], string> {
  const split = z.transform((text: string) => text.split(',').map((entry) => entry.trim()));
  return z.pipe(z.pipe(required, split), z.array(item));
}

/** One above this release's own would lock out every app, the web app included. */
export const minAppVersion = z.optional(
  required.check(
    z.refine(
      (text) => /^\d+\.\d+\.\d+$/.test(text) && !isOutdated(APP_VERSION, text),
      `must be a version with three numbers, and no later than ${APP_VERSION}`,
    ),
  ),
);

const HOW_TO_MAKE = 'as made by `openssl rand -base64 32`';

export const secret = required.check(
  z.minLength(32, `must have 32 characters or more, ${HOW_TO_MAKE}`),
);

export const keySettings = {
  APP_SECRET: secret,
  OTHER_APP_SECRET: z.optional(secret),
  DATA_KEYS: list(
    z.pipe(
      required.check(z.regex(/^[\w+/-]{43}=?$/, `must hold 32-byte keys, ${HOW_TO_MAKE}`)),
      z.transform((text) => Buffer.from(text, 'base64')),
    ),
  ),
};

/** Throws one error that names every setting at fault, and shows none of their values. */
export function readSettings<Shape extends z.core.$ZodShape>(
  shape: Shape,
  environment: Environment,
  otherFaults: string[] = [],
): z.output<z.ZodMiniObject<Shape>> {
  const set = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = z.safeParse(z.object(shape), set);
  const issues = result.error?.issues ?? [];
  const faults = new Set([
    ...issues.map(({ path, message }) => `${String(path[0])} ${message}`),
    ...otherFaults,
  ]);
  if (result.success && faults.size === 0) return result.data;
  throw new Error(['These settings need correcting:', ...faults].join('\n  '));
}
