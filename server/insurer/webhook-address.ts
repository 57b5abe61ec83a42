import type { LookupAddress } from 'node:dns';
import dns from 'node:dns/promises';
import { isIP } from 'node:net';
import os from 'node:os';
import ipaddr from 'ipaddr.js';
import type { Config } from '../config';
import { parseRange } from '../http/client-address';

type Settings = Pick<Config, 'mode' | 'webhookNetworks'>;

export class OwnNetworkError extends Error {
  constructor() {
    super('That address is on the server’s own network, which WEBHOOK_NETWORKS does not allow.');
  }
}

function isWithin(address: ipaddr.IPv4 | ipaddr.IPv6, networks: string[]): boolean {
  return ipaddr.subnetMatch(address, { within: networks.map(parseRange) }) === 'within';
}

/** These can be public ranges too, as IPv6 ones mostly are. */
const attachedNetworks = (): string[] =>
  Object.values(os.networkInterfaces()).flatMap((links = []) =>
    links.flatMap(({ cidr }) => cidr ?? []),
  );

function mayBeCalled({ mode, webhookNetworks = [] }: Settings, text: string): boolean {
  const address = ipaddr.process(text);
  if (isWithin(address, webhookNetworks)) return true;
  if (mode === 'sandbox' && address.range() === 'loopback') return true;
  return address.range() === 'unicast' && !isWithin(address, attachedNetworks());
}

/** Rejects unless all of them may be called. Connect to these: a second look-up could give others. */
export async function resolveEndpoint(settings: Settings, url: URL): Promise<LookupAddress[]> {
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const family = isIP(host);
  const addresses = family ? [{ address: host, family }] : await dns.lookup(host, { all: true });
  if (addresses.every(({ address }) => mayBeCalled(settings, address))) return addresses;
  throw new OwnNetworkError();
}
