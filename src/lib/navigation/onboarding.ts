import type { Home } from '../contract/home';

/** The first unfinished step. Nothing stands between a rider and their cover or their deletion. */
export function onboardingStep(home: Home): 'profile' | 'card' | null {
  if (home.activeSessions.length > 0 || home.deletionRequest) return null;
  if (!home.holder) return 'profile';
  // A rider with a vehicle is past onboarding, and Home asks them for the card.
  return home.paymentMethods.length === 0 && home.vehicles.length === 0 ? 'card' : null;
}
