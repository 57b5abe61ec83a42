import type { Session } from '../../src/lib/contract/session';
import { succeeded } from '../support/client';
import type { World } from '../support/world';
import { auditAllowance } from './allowance';
import { audit } from './audit';
import type { ClaimKind } from './claims';
import { RETRY_GAP_S } from './insurer';
import { readEmails } from './email-reader';
import type { Scenario } from './scenario';
import { setStage } from './stage';

const CLEAR = { weather: {}, writesToLive: Infinity };

/**
 * Plays a scenario, lets it settle, and returns its sessions with every promise that was broken.
 * `met` gains each kind of claim that was read.
 */
export async function play(
  world: World,
  scenario: Scenario,
  met: Set<ClaimKind>,
): Promise<{ sessions: Session[]; broken: string[]; pressed: Set<string> }> {
  const { witness, network, rider, phones, vehicleIds, perform, truth } = await setStage(
    world,
    scenario,
    met,
  );
  async function catchUp(): Promise<void> {
    for (const phone of [0, 1, 0]) await perform({ kind: 'reconnect', phone });
  }

  for (const step of scenario.steps) await perform(step);

  // The faults stop. The phones catch up, and the rider switches off whatever is still on.
  for (const phone of phones) phone.weather = {};
  await network.release(false);
  await catchUp();
  for (const [vehicle, id] of vehicleIds.entries()) {
    for (const phone of [0, 1]) {
      if (phones[phone]!.switchOf(id)?.state !== 'checking') continue;
      await perform({ kind: 'tap', phone, vehicle, keeps: true, ...CLEAR });
      await catchUp();
    }
    const { activeSessions } = await succeeded(rider.get('/home'));
    const active = activeSessions.some(({ vehicleId }: Session) => vehicleId === id);
    for (const phone of phones) {
      const state = phone.switchOf(id)?.state;
      witness.require(
        state === (active ? 'on' : 'off'),
        `A phone that had caught up showed ${state}`,
      );
    }
    if (active) await perform({ kind: 'tap', phone: 0, vehicle, keeps: true, ...CLEAR });
  }
  for (const phone of phones) {
    witness.require(phone.cover.getState().queue.length === 0, 'A queue never emptied');
  }

  await world.faults({});
  await perform({ kind: 'work_cases', believes: true });
  await world.advance(RETRY_GAP_S);
  await perform({ kind: 'fix_card', addNew: false });
  await world.advance(RETRY_GAP_S);
  await catchUp();

  const { sessions, books } = await truth();
  audit(witness, sessions, books);
  auditAllowance(witness, sessions);
  readEmails(witness, { sessions, books }, (await world.mail(rider.email)).reverse(), met);
  return { sessions, broken: [...witness.broken], pressed: witness.pressed };
}
