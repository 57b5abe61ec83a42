/** "+44 (0)20…" is dialled without its bracketed zero. */
export function dialUrl(phone: string): string {
  return `tel:${phone.replace(/^(\+.*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}
