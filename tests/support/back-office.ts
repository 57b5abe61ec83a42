import type { InsurerCase } from '../../src/lib/contract/case';
import { succeeded } from './client';
import { world } from './shared-world';
import type { Trip } from './started-trip';

/** All the rider's cases, resolved ones too. */
export const casesOf = async ({ rider }: Trip): Promise<InsurerCase[]> =>
  (await succeeded(world.insurer.get(`/insurer/cases?userId=${rider.userId}`))).items;

export async function caseKinds(trip: Trip): Promise<string[]> {
  return (await trip.cases()).map(({ kind }) => kind);
}

export async function resolveCase(trip: Trip, kind: string, outcome: string): Promise<void> {
  const { id } = (await trip.cases()).find((each) => each.kind === kind);
  await succeeded(
    world.insurer.post(`/insurer/cases/${id}/resolution`, { outcome, note: 'Checked' }),
  );
}

export async function putOnHold({ rider }: Trip): Promise<void> {
  await succeeded(world.insurer.put(`/insurer/riders/${rider.userId}/hold`, { reason: 'Call us' }));
}

export async function isCovered({ plate }: Trip, at?: string): Promise<boolean> {
  const query = new URLSearchParams({ plate, ...(at && { at }) });
  return (await succeeded(world.insurer.get(`/insurer/coverage?${query}`))).covered;
}
