import type { Page } from '../../../src/lib/contract/common';
import type { Vehicle } from '../../../src/lib/contract/vehicle';
import { money, toDecimal } from '../../../src/lib/domain/money';
import { actions, insurer } from './calls';
import { el, labelled, liveList, note, row, section, type Panel } from './dom';

type Reviewed = Vehicle & { holder: { fullName: string } | null };

const SAMPLE_RATE_MINOR = 500;
const SAMPLE_CAP_MINOR = 6000;

function drawVehicle(vehicle: Reviewed): HTMLElement {
  const { id, status, revision, currency } = vehicle;
  const amount = (current: string | null, sampleMinor: number): HTMLInputElement =>
    el('input', {
      inputMode: 'decimal',
      value: current ?? toDecimal(money(sampleMinor, currency)),
    });
  const rate = amount(vehicle.hourlyRate, SAMPLE_RATE_MINOR);
  const cap = amount(vehicle.dailyCap, SAMPLE_CAP_MINOR);
  const reason = el('input', {
    value: vehicle.rejectionReason ?? 'The papers could not be checked.',
  });

  const { error, run } = actions();
  const button = (label: string, className: string, decision: () => object): HTMLElement => {
    const send = (): Promise<unknown> =>
      insurer('POST', `/vehicles/${id}/decision`, { ...decision(), revision });
    return el('button', { className, onclick: () => run(send) }, label);
  };
  const approved = status === 'approved';
  const approve = button(approved ? 'Set rates' : 'Approve', approved ? '' : 'filled', () => ({
    status: 'approved',
    hourlyRate: rate.value.trim(),
    dailyCap: cap.value.trim(),
    currency,
  }));
  const refuse = button(approved ? 'Suspend' : 'Reject', 'destructive', () => ({
    status: approved ? 'suspended' : 'rejected',
    reason: reason.value,
  }));

  const name = `${vehicle.year} ${vehicle.make} ${vehicle.model}`;
  return el(
    'article',
    { ariaLabel: name },
    row(el('h3', {}, name), el('span', { className: `status ${status}` }, status)),
    note([vehicle.plate, vehicle.holder?.fullName].filter(Boolean).join(' · ')),
    row(labelled(`Hourly (${currency})`, rate), labelled(`Daily cap (${currency})`, cap), approve),
    row(labelled('Reason', reason), refuse),
    error,
  );
}

export function vehiclesPanel(): Panel {
  const list = liveList('Add a vehicle in the app, then approve it here.', drawVehicle);
  return {
    element: section('Vehicles', list.element),
    async refresh() {
      // Asked for apart, so that a long list of decided vehicles cannot hide a new one.
      const [pending, all] = await Promise.all([
        insurer<Page<Reviewed>>('GET', '/vehicles?status=pending'),
        insurer<Page<Reviewed>>('GET', '/vehicles'),
      ]);
      list.show([...pending.items, ...all.items.filter(({ status }) => status !== 'pending')]);
    },
  };
}
