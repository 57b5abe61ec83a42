import ipaddr from 'ipaddr.js';

type Address = ipaddr.IPv4 | ipaddr.IPv6;

/** Some proxies, Azure's among them, forward `203.0.113.7:50001` or `[2001:db8::7]:50001`. */
function parseAddress(text: string): Address | null {
  const [, bracketed, dotted] = /^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/.exec(text) ?? [];
  const bare = bracketed ?? dotted ?? text;
  return ipaddr.isValid(bare) ? ipaddr.process(bare) : null;
}

/** An address alone is a range of one. */
export function parseRange(text: string): [Address, number] {
  return ipaddr.parseCIDR(text.includes('/') ? text : `${text}/${text.includes(':') ? 128 : 32}`);
}

/** For Fastify's `trustProxy`, whose own test takes a proxy that is named with a port for a client. */
export function isAmong(proxies: string[]): (hop: string) => boolean {
  const ranges = proxies.map(parseRange);
  return (hop) => {
    const address = parseAddress(hop);
    if (!address) return false;
    const asIPv6 = address instanceof ipaddr.IPv4 ? address.toIPv4MappedAddress() : address;
    return [address, asIPv6].some((form) => ipaddr.subnetMatch(form, { ranges }) === 'ranges');
  };
}

/** An IPv4 address, or the /64 of an IPv6 one: a subscriber is given the whole of that. */
export function networkOf(ip: string): string {
  const address = parseAddress(ip);
  if (address instanceof ipaddr.IPv6) return address.parts.slice(0, 4).join(':');
  return address?.toString() ?? 'unknown';
}
