import { minorOf } from './trip';

/** What words can assert, and how a rider would know that they do. */
const READINGS = {
  on: /\bcover is (already |still )?on\b/i,
  may_be_on: /\bcover may be (on|renewed)\b/i,
  off: /\bcover (is|stays) off\b|\bis not insured\b/i,
  renewed: /\brenewed, with no gap\b|\bcover is renewed\b|\bcarries on without a gap\b/i,
  not_renewed: /\bcover (is|was) not renewed\b/i,
  void: /\b(cover|renewal) (did not start|(is|was) cancelled)\b/i,
  started: /\bcover did start\b|\brenewal did go through\b/i,
  ended:
    /\bcover for .* ended on\b|\bended your cover\b|\bswitched off (automatically|by itself|from)\b|switch-off was received/i,
  by_auto_off: /\bswitched off (automatically|by itself)\b/i,
  by_insurer: /\binsurer (has )?(ended|cancelled)\b/i,
  in_review: /\binsurer is reviewing\b/i,
  accepted: /\bwe have accepted\b/i,
  refused: /\binsurer did not accept\b/i,
  free: /\bnothing (was|has been|is) charged\b|\bcosts nothing\b|\bnothing to pay\b|\bowe nothing\b/i,
  cost: /\btrip (?:now )?costs? \D{0,4}([\d.,]*\d)/i,
  paid: /\byou (?:have )?paid \D{0,4}([\d.,]*\d)/i,
  refunded: /\bwe have refunded \D{0,4}([\d.,]*\d)/i,
  owed: /([\d.,]*\d) is unpaid\b|\bdeclined for \D{0,4}([\d.,]*\d)|\byou (?:now |still )?owe \D{0,4}([\d.,]*\d)/i,
};
export type ClaimKind = keyof typeof READINGS;
export const CLAIM_KINDS = Object.keys(READINGS) as ClaimKind[];

export interface Claim {
  kind: ClaimKind;
  minor: number;
  sentence: string;
}

/** A sentence that depends on what the rider does next asserts nothing yet. */
const CONDITIONAL = /\b(if|unless|whether|after that|cancel it, and)\b/i;

/** Reads the words themselves, not the kind that their author gave them. */
function read(text: string): Claim[] {
  return text
    .split(/(?<=\.) +(?=[A-Z])|\n+/)
    .filter((sentence) => !CONDITIONAL.test(sentence))
    .flatMap((sentence) =>
      CLAIM_KINDS.flatMap((kind) => {
        const match = READINGS[kind].exec(sentence);
        return match ? [{ kind, sentence, minor: minorOf(match.slice(1).join('')) }] : [];
      }),
    );
}

/** The same words are drawn again at every change of state. */
const alreadyRead = new Map<string, Claim[]>();
const TEXTS_KEPT = 5000;

export function claimsIn(text: string): Claim[] {
  if (alreadyRead.size > TEXTS_KEPT) alreadyRead.clear();
  if (!alreadyRead.has(text)) alreadyRead.set(text, read(text));
  return alreadyRead.get(text)!;
}
