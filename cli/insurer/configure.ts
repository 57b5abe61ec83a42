import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import type { Command } from 'commander';
import type { Configuration } from '../../src/lib/contract/configuration';
import { callInsurerApi, usageError } from './api';
import { wholeNumberOption } from './arguments';
import { each, fieldLines, prints, type Field } from './output';

interface ConfigureOptions extends Record<string, unknown> {
  retentionDays?: number | 'never';
  lateAllowanceDays?: number | 'unlimited';
  accidentSteps?: string[];
  taxName?: string;
  taxPercent?: string;
  pause?: string;
  pauseRenewals?: boolean;
  termsFile?: string;
  termsVersion?: string;
  covered?: string[];
  notCovered?: string[];
}

async function readTerms(options: ConfigureOptions): Promise<object | undefined> {
  const { termsFile, termsVersion: version, covered, notCovered } = options;
  if (!termsFile && !version && !covered && !notCovered) return undefined;
  if (!termsFile || !version || !covered) {
    throw usageError('Publishing terms takes --terms-file, --terms-version and --covered.');
  }
  const bytes = await readFile(termsFile).catch(() => {
    throw usageError(`Could not read ${termsFile}. Check that the file is there.`);
  });
  // Published terms never change, so a file in another encoding must not go through garbled.
  if (!isUtf8(bytes)) throw usageError(`Save ${termsFile} as UTF-8 text, and try again.`);
  const text = new TextDecoder().decode(bytes);
  return { version, text, covered, notCovered: notCovered ?? [] };
}

function readTax({
  taxName: name,
  taxPercent: percent,
}: ConfigureOptions): object | null | undefined {
  if (name === undefined && percent === undefined) return undefined;
  if (name === 'none' || percent === 'none') return null;
  if (name === undefined || percent === undefined) {
    throw usageError('Give both --tax-name and --tax-percent, or --tax-percent none.');
  }
  return { name, percent };
}

function readPause({
  pause: reason,
  pauseRenewals: renewals,
}: ConfigureOptions): object | null | undefined {
  if (reason !== undefined && reason !== 'none') return { reason, renewals };
  if (renewals) throw usageError('--pause-renewals goes with --pause and a reason.');
  return reason === undefined ? undefined : null;
}

function pauseText({ pause }: Configuration): string {
  if (!pause) return 'on sale';
  return `paused, ${pause.renewals ? 'and so are renewals' : 'but renewals go on'}: ${pause.reason}`;
}

async function configure(options: ConfigureOptions): Promise<Configuration> {
  const { name, currency, threshold, timeZone, deletionWaitDays, accidentSteps } = options;
  const cleared = (value: unknown): unknown => (value === 'none' ? null : value);
  const changes = {
    name,
    claimsPhone: cleared(options.claimsPhone),
    supportPhone: cleared(options.supportPhone),
    supportEmail: cleared(options.supportEmail),
    privacyNoticeUrl: cleared(options.privacyNoticeUrl),
    accidentSteps: accidentSteps?.join() === 'none' ? [] : accidentSteps,
    currency,
    threshold,
    timeZone,
    deletionWaitDays,
    retentionDays: options.retentionDays === 'never' ? null : options.retentionDays,
    lateAllowanceDays: options.lateAllowanceDays === 'unlimited' ? null : options.lateAllowanceDays,
    tax: readTax(options),
    legalText: cleared(options.legalText),
    pause: readPause(options),
    terms: await readTerms(options),
  };
  return Object.values(changes).every((value) => value === undefined)
    ? callInsurerApi('GET', '/config')
    : callInsurerApi('PATCH', '/config', changes);
}

function configurationLines(config: Configuration): string[] {
  const { terms, tax, retentionDays, lateAllowanceDays } = config;
  return fieldLines([
    ['Name', config.name],
    ['New cover', pauseText(config)],
    ['Claims phone', config.claimsPhone ?? 'not set'],
    ['Support phone', config.supportPhone ?? 'not set'],
    ['Support e-mail', config.supportEmail ?? 'not set'],
    ...config.accidentSteps.map((step, index): Field => [`Accident ${index + 1}`, step]),
    ['Privacy notice', config.privacyNoticeUrl ?? 'not set, and the app stores require one'],
    ['Time zone', config.timeZone],
    ['Threshold', `${config.threshold} ${config.currency}`],
    ['Tax', tax && `${tax.name} at ${tax.percent}%, included in the rates`],
    ...each('Legal text', config.legalText?.split('\n') ?? []),
    ['Terms', terms ? `version ${terms.version}` : 'not published, so nothing can be approved'],
    ['Covered', terms && terms.covered.join('; ')],
    ['Not covered', terms && terms.notCovered.join('; ')],
    [
      'Late allowance',
      lateAllowanceDays === null ? 'unlimited' : `${lateAllowanceDays} daily caps in 365 days`,
    ],
    ['Deletion wait', `${config.deletionWaitDays} days`],
    ['Retention', retentionDays === null ? 'for ever' : `${retentionDays} days`],
  ]);
}

export function addConfigureCommand(insurer: Command): void {
  insurer
    .command('configure')
    .description('show the insurer’s settings, or change those that you give')
    .option('--name <name>', 'the insurer’s name, as riders see it')
    .option('--claims-phone <number>', 'the number to call after an accident, or "none"')
    .option('--support-phone <number>', 'shown in the app’s Help and in e-mails, or "none"')
    .option('--support-email <address>', 'shown in the app’s Help and in e-mails, or "none"')
    .option(
      '--accident-steps <step...>',
      'what to do after an accident, in up to 20 steps, or "none"',
    )
    .option('--privacy-notice-url <url>', 'the https address of your privacy notice, or "none"')
    .option('--currency <code>', 'the currency of declared values; give --threshold with it')
    .option(
      '--threshold <amount>',
      'a motorcycle under 600 cc can be insured if worth more than this',
    )
    .option(
      '--time-zone <zone>',
      'the zone in which dates are judged and documents are written, such as Europe/London',
    )
    .option(
      '--deletion-wait-days <days>',
      'how long a new deletion request waits before data is erased, from 1 to 90',
      wholeNumberOption,
    )
    .option(
      '--retention-days <days>',
      'after how many days an erased rider’s trips are deleted too, or "never"; it also applies to riders who are already erased, and cannot be undone',
      (text) => (text === 'never' ? text : wholeNumberOption(text)),
    )
    .option(
      '--late-allowance-days <days>',
      'the most that late switch-offs and unconfirmed trips may save a rider in 365 days before staff must decide, as a number of daily caps from 0 to 3650, or "unlimited"',
      (text) => (text === 'unlimited' ? text : wholeNumberOption(text)),
    )
    .option('--tax-name <name>', 'the premium tax that your rates include, as receipts name it')
    .option('--tax-percent <percent>', 'its rate for trips from now on, such as 12, or "none"')
    .option(
      '--legal-text <text>',
      'up to 2,000 characters that close every document and receipt, old ones too, or "none"',
    )
    .option(
      '--pause <reason>',
      'stop all riders from switching on, and show them this reason of up to 500 characters; "none" resumes',
    )
    .option('--pause-renewals', 'with --pause, stop renewals too')
    .option(
      '--terms-file <path>',
      'publish the terms in this UTF-8 text file, and e-mail every rider who has a vehicle',
    )
    .option(
      '--terms-version <version>',
      'the version of those terms, such as 2027-01; new words need a new version',
    )
    .option('--covered <statement...>', 'what those terms cover, in short')
    .option('--not-covered <statement...>', 'what those terms do not cover')
    .action(prints(configure, configurationLines));
}
