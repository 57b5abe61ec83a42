import type { WriteEmail } from '../outbox/draft';
import { readTerms } from '../policy/policy';

const listOf = (heading: string, points: string[]): string | false =>
  points.length > 0 && [heading, ...points.map((point) => `- ${point}`)].join('\n');

export const newTerms: WriteEmail = async ({ db }, { subjectId: version, policy }) => {
  const published = await readTerms(db, version);
  if (!published || version !== policy.termsVersion) return null;
  return {
    subject: 'We have new terms',
    paragraphs: [
      `Version ${version} of our terms applies from your next trip. A trip or renewal that you have already confirmed keeps its terms.`,
      listOf('Covered:', published.covered),
      listOf('Not covered:', published.notCovered),
      'Read them in full in the app, under Help in Account, before you next switch cover on. Confirming a trip accepts them.',
    ],
  };
};
