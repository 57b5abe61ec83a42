import { readFile } from 'node:fs/promises';
import type { Command } from 'commander';
import type { Configuration } from '../server/insurer/configuration';
import { callInsurerApi, usageError } from './insurer-api';
import { wholeNumberOption } from './insurer-arguments';
import { configurationLines, report } from './insurer-output';

interface ConfigureOptions {
  json?: boolean;
  retentionDays?: number | 'never';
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
  // Published terms never change, so a file in another encoding must not go through garbled.
  const text = await readFile(termsFile)
    .then((bytes) => new TextDecoder('utf-8', { fatal: true }).decode(bytes))
    .catch(() => {
      throw usageError(`Could not read ${termsFile} as UTF-8 text.`);
    });
  return { version, text, covered, notCovered: notCovered ?? [] };
}

async function configure(
  options: ConfigureOptions & Record<string, unknown>,
): Promise<Configuration> {
  const { name, claimsPhone, currency, threshold, timeZone, deletionWaitDays } = options;
  const changes = {
    name,
    claimsPhone,
    currency,
    threshold,
    timeZone,
    deletionWaitDays,
    retentionDays: options.retentionDays === 'never' ? null : options.retentionDays,
    terms: await readTerms(options),
  };
  return Object.values(changes).every((value) => value === undefined)
    ? callInsurerApi('GET', '/config')
    : callInsurerApi('PATCH', '/config', changes);
}

export function addConfigureCommand(insurer: Command): void {
  insurer
    .command('configure')
    .description('change the configuration, or with no options show it')
    .option('--name <name>', 'the insurer’s name, as riders see it')
    .option('--claims-phone <number>', 'the number on the proof of cover')
    .option('--currency <code>', 'the currency of declared values; give --threshold with it')
    .option('--threshold <amount>', 'the value above which a motorcycle under 600 cc is eligible')
    .option('--time-zone <zone>', 'an IANA zone, such as Europe/London')
    .option('--deletion-wait-days <days>', 'the wait before a rider is erased', wholeNumberOption)
    .option(
      '--retention-days <days>',
      'when an erased rider’s trips are purged, or "never"',
      (text) => (text === 'never' ? text : wholeNumberOption(text)),
    )
    .option('--terms-file <path>', 'publish the terms in this UTF-8 text file')
    .option('--terms-version <version>', 'their version, such as 2027-01')
    .option('--covered <statement...>', 'what they cover, in short')
    .option('--not-covered <statement...>', 'what they do not cover')
    .action((options: ConfigureOptions & Record<string, unknown>) =>
      report(options, configure(options), configurationLines),
    );
}
