import { expect, type Page } from '@playwright/test';
import type { Elsewhere } from './elsewhere';
import { sightOf, type Sight } from './sight';

type Truth = Awaited<ReturnType<Elsewhere['truth']>>;

/** The app asks again by itself within 15 seconds. */
export const EVENTUALLY = { timeout: 20_000, intervals: [20, 50, 100, 250] };

/** What each route was called when it was first seen. */
const titles = new Map<string, string>();
/** How each box was ticked when its screen was first opened. */
const firstTicks = new Map<string, string>();

export async function onePageShows(page: Page): Promise<Sight> {
  let sight!: Sight;
  await expect(async () => {
    sight = await sightOf(page);
    expect(sight.titles, 'the pages that show').toEqual([expect.stringMatching(/./)]);
    const [title = ''] = sight.titles;
    expect(title).not.toBe('Something went wrong');
    if (!sight.selectedTab) return;
    const [, tab, route = tab!] = sight.path.split('/');
    expect(sight.selectedTab.toLowerCase(), 'the selected tab').toBe(tab);
    if (route === tab) expect(title, `the page at ${sight.path}`).toBe(sight.selectedTab);
    // The same form has this title for a vehicle that is approved.
    const name = title === 'Request a change' ? 'Edit vehicle' : title;
    expect(name, `the page at ${sight.path}`).toBe(titles.get(route) ?? name);
    titles.set(route, name);
  }).toPass(EVENTUALLY);
  return sight;
}

/** A screen that has just been opened holds nothing but what the server does. */
export async function startsAfresh(page: Page, elsewhere: Elsewhere): Promise<void> {
  await expect(async () => {
    const { controls, hasErrors } = await sightOf(page);
    expect(hasErrors, 'errors on a screen just opened').toBe(false);
    const leftOver = controls.filter(({ kind, name, value }) => {
      if (kind === 'checkbox' && !firstTicks.has(name)) firstTicks.set(name, value);
      return kind === 'checkbox' && firstTicks.get(name) !== value;
    });
    for (const field of controls.filter(({ kind, value }) => kind === 'text' && value !== '')) {
      if (!JSON.stringify(await elsewhere.truth()).includes(field.value)) leftOver.push(field);
    }
    expect(leftOver, 'left over from an earlier visit').toEqual([]);
  }).toPass(EVENTUALLY);
}

const occurrences = (text: string, word: string) =>
  text.match(RegExp(`^${word}$`, 'gim'))?.length ?? 0;
const showsAll = (text: string, words: string[]) =>
  expect(words.filter((word) => !text.toLowerCase().includes(word.toLowerCase()))).toEqual([]);
const isUnfiltered = ({ controls }: Sight) =>
  controls.every(({ kind, value }) => !['text', 'select'].includes(kind) || value === '');

function listsVehicles({ text }: Sight, { home }: Truth): void {
  showsAll(
    text,
    home.vehicles.map(({ plate }) => plate),
  );
  // Cover that no phone showed as it began waits for the rider to keep it or cancel it.
  const shown = home.activeSessions.filter(({ everConfirmed }) => everConfirmed).length;
  expect(occurrences(text, 'Covered'), 'covered vehicles').toBe(shown);
  const awaited = home.activeSessions.length - shown;
  expect(occurrences(text, 'Checking cover'), 'vehicles that await a choice').toBe(awaited);
}

/** How History words each outcome. */
const LISTED = {
  paid: 'Paid',
  pending: 'Pending',
  declined: 'Declined',
  refunded: '\\S+ refunded',
  charged_back: '\\S+ charged back',
};
const outcomeOf = ({ chargeStatus, netPaid }) =>
  chargeStatus === 'paid' && Number(netPaid) === 0 ? 'refunded' : chargeStatus;

/** By title. A screen that is not here must still stop loading, and stop saying that it is offline. */
const AGREEMENTS: Record<string, (sight: Sight, truth: Truth) => void> = {
  Home(sight, truth) {
    listsVehicles(sight, truth);
    const renewed = occurrences(sight.text, 'Renewed, with no gap');
    expect(renewed, 'renewals').toBe(truth.home.renewals.length);
    const { activeSessions, vehicles, holds, insurer } = truth.home;
    const stopped = activeSessions.filter(({ everConfirmed, vehicleId }) => {
      const isSuspended = vehicles.some(
        ({ id, status }) => id === vehicleId && status === 'suspended',
      );
      return everConfirmed && (isSuspended || holds.length > 0 || insurer.pause);
    });
    // The rider can bring about other causes, such as an expired licence.
    const warnings = occurrences(sight.text, 'Before you switch off');
    expect(warnings, 'warnings').toBeGreaterThanOrEqual(stopped.length);
  },
  Vehicles(sight, truth) {
    if (!isUnfiltered(sight)) return;
    listsVehicles(sight, truth);
    for (const status of ['pending', 'approved', 'rejected', 'suspended']) {
      const held = truth.home.vehicles.filter((vehicle) => vehicle.status === status);
      expect(occurrences(sight.text, status), status).toBe(held.length);
    }
  },
  Vehicle({ text, path }, { home }) {
    const vehicle = home.vehicles.find(({ id }) => path.endsWith(id));
    showsAll(
      text,
      vehicle ? [vehicle.plate, vehicle.model, vehicle.status] : ['not on your account'],
    );
  },
  History(sight, { trips }) {
    if (!isUnfiltered(sight)) return;
    for (const [status, label] of Object.entries(LISTED)) {
      const held = trips.filter((trip) => trip.state === 'ended' && outcomeOf(trip) === status);
      expect(occurrences(sight.text, label), status).toBe(held.length);
    }
  },
  Receipt({ text, path }, { trips }) {
    const trip = trips.find(({ id }) => path.endsWith(id));
    if (!['paid', 'charged_back'].includes(trip?.chargeStatus)) return;
    const outcome = outcomeOf(trip).replace('_', ' ');
    const credits = trip.credits.map(({ amount }) => amount);
    showsAll(text, [trip.plate, trip.amount, trip.netPaid, outcome, ...credits]);
  },
  Account({ text }, { home, profile }) {
    showsAll(text, [
      profile.phone,
      profile.fullName,
      ...home.paymentMethods.map(({ last4 }) => last4),
    ]);
  },
};

export async function agreesWithServer(page: Page, elsewhere: Elsewhere): Promise<void> {
  await expect(async () => {
    const [truth, sight] = [await elsewhere.truth(), await sightOf(page)];
    if (sight.hasDialog || !sight.selectedTab) return;
    // A card that could not be saved rightly says so until the next try.
    const text = sight.text.replace(/Connection needed\s+Save card/, '');
    expect(text).not.toMatch(/Loading.*…|Connection needed/);
    AGREEMENTS[sight.titles[0] ?? '']?.(sight, truth);
  }).toPass(EVENTUALLY);
}
