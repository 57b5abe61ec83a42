import type { ReviewedVehicle } from '../../../src/lib/contract/review';
import { money, toDecimal } from '../../../src/lib/domain/money';
import { differenceText, FLAG_TEXTS } from '../../../src/lib/domain/review';
import { actions, insurer, insurerPhoto } from './calls';
import { el, labelled, note, row } from './dom';

const SAMPLE_RATE_MINOR = 500;
const SAMPLE_CAP_MINOR = 6000;

/** All that a decision rests on, but for the photo. */
function factsOf(vehicle: ReviewedVehicle): string[] {
  const { type, plate, holder, vin, engineCc, declaredValue, declaredValueCurrency } = vehicle;
  return [
    [
      type === 'motorcycle' ? 'Motorcycle' : 'Classic car',
      plate,
      holder?.fullName,
      holder?.birthDate,
    ]
      .filter(Boolean)
      .join(' · '),
    `Frame ${vin} · ${engineCc} cc · ${declaredValue} ${declaredValueCurrency}`,
  ];
}

/** The rates to offer: those that it has, or else those that it last had, or else samples. */
function ratesOf(vehicle: ReviewedVehicle): Record<'hourlyRate' | 'dailyCap' | 'currency', string> {
  const { hourlyRate, dailyCap, currency } = vehicle.hourlyRate
    ? vehicle
    : (vehicle.lastApproved ?? vehicle);
  return {
    hourlyRate: hourlyRate ?? toDecimal(money(SAMPLE_RATE_MINOR, currency)),
    dailyCap: dailyCap ?? toDecimal(money(SAMPLE_CAP_MINOR, currency)),
    currency,
  };
}

function warningsOf({ lastApproved, flags }: ReviewedVehicle): string[] {
  const differences = lastApproved?.differences ?? [];
  return [
    ...differences.map((difference) => `Since the last approval: ${differenceText(difference)}`),
    ...flags.map((flag) => FLAG_TEXTS[flag]),
  ];
}

const nameOf = ({ year, make, model }: ReviewedVehicle): string => `${year} ${make} ${model}`;
const submissionOf = (vehicle: ReviewedVehicle): string =>
  JSON.stringify([nameOf(vehicle), factsOf(vehicle), vehicle.registrationPhotoUrl]);

function registrationPhoto(url: string): HTMLElement {
  const image = el('img', { alt: 'Registration document' });
  const link = el('a', { className: 'photo', target: '_blank' }, image);
  // Fetched once it is scrolled to, since each read of a photo is audited.
  const observer = new IntersectionObserver((entries) => {
    if (!entries.some(({ isIntersecting }) => isIntersecting)) return;
    observer.disconnect();
    void insurerPhoto(url).then((photo) => (link.href = image.src = URL.createObjectURL(photo)));
  });
  observer.observe(link);
  return link;
}

export interface VehicleReview {
  element: HTMLElement;
  show(vehicle: ReviewedVehicle): void;
}

/** One vehicle's card. What is typed outlives a refresh, and an edit must be read before a decision. */
export function vehicleReview(first: ReviewedVehicle): VehicleReview {
  let shown = first;
  let readSubmission = submissionOf(first);
  const { id } = first;
  const [rate, cap] = [
    el('input', { inputMode: 'decimal' }),
    el('input', { inputMode: 'decimal' }),
  ];
  const rateFields = row();
  const sharedFrame = el('input', { type: 'checkbox' });
  const override = el(
    'label',
    { className: 'override' },
    sharedFrame,
    'Approve although another rider holds it',
  );
  const reason = el('input', {
    className: 'sentence',
    value: first.rejectionReason ?? 'The papers could not be checked.',
  });

  const { error, button } = actions();
  const isApproved = (): boolean => shown.status === 'approved';
  const decide = (decision: object): Promise<unknown> =>
    insurer('POST', `/vehicles/${id}/decision`, { ...decision, revision: shown.revision });
  const approve = button('Approve', () =>
    decide({
      status: 'approved',
      hourlyRate: rate.value,
      dailyCap: cap.value,
      currency: ratesOf(shown).currency,
      allowSharedFrame: sharedFrame.checked,
    }),
  );
  const refuse = button('Reject', () =>
    decide({ status: isApproved() ? 'suspended' : 'rejected', reason: reason.value }),
  );
  refuse.className = 'destructive';
  function markRead(): void {
    readSubmission = submissionOf(shown);
    draw();
  }
  const edited = el(
    'div',
    { className: 'edited', role: 'status' },
    row('The rider has just changed this.', el('button', { onclick: markRead }, 'I have read it')),
  );
  const [facts, photo] = [el('div'), el('div', {}, registrationPhoto(first.registrationPhotoUrl))];
  const element = el(
    'article',
    {},
    facts,
    photo,
    edited,
    override,
    rateFields,
    row(labelled('Reason', reason), refuse),
    error,
  );

  function offerRates(): void {
    const { hourlyRate, dailyCap, currency } = ratesOf(shown);
    [rate.value, cap.value] = [hourlyRate, dailyCap];
    rateFields.replaceChildren(
      labelled(`Hourly (${currency})`, rate),
      labelled(`Daily cap (${currency})`, cap),
      approve,
    );
  }

  function draw(): void {
    const { status, flags } = shown;
    element.ariaLabel = nameOf(shown);
    facts.replaceChildren(
      row(el('h3', {}, nameOf(shown)), el('span', { className: `status ${status}` }, status)),
      ...factsOf(shown).map((line) => note(line)),
      ...warningsOf(shown).map((warning) => el('p', { className: 'problem' }, warning)),
    );
    override.hidden = isApproved() || !flags.includes('frame_held_by_another_rider');
    if (override.hidden) sharedFrame.checked = false;
    edited.hidden = submissionOf(shown) === readSubmission;
    approve.disabled = refuse.disabled = !edited.hidden;
    approve.textContent = isApproved() ? 'Set rates' : 'Approve';
    approve.className = isApproved() ? '' : 'filled';
    refuse.textContent = isApproved() ? 'Suspend' : 'Reject';
  }
  offerRates();
  draw();

  return {
    element,
    show(vehicle) {
      if (vehicle.revision < shown.revision) return;
      if (JSON.stringify(vehicle) === JSON.stringify(shown)) return;
      if (vehicle.registrationPhotoUrl !== shown.registrationPhotoUrl) {
        photo.replaceChildren(registrationPhoto(vehicle.registrationPhotoUrl));
      }
      const hasNewRates = JSON.stringify(ratesOf(vehicle)) !== JSON.stringify(ratesOf(shown));
      shown = vehicle;
      if (hasNewRates) offerRates();
      draw();
    },
  };
}
