const UNITS = [
  { name: 'hour', seconds: 3600, from: 2 * 3600 },
  { name: 'minute', seconds: 60, from: 60 },
];

/** Rounded up, so that a rider who waits as told is never refused again. */
function inWords(seconds: number): string {
  const unit = UNITS.find(({ from }) => seconds >= from) ?? { name: 'second', seconds: 1 };
  const amount = Math.ceil(seconds / unit.seconds);
  return `${amount} ${unit.name}${amount === 1 ? '' : 's'}`;
}

export function tryAgainIn(seconds: number): string {
  return `Try again in ${inWords(seconds)}.`;
}
