// The id of a card set-up whose outcome this phone has not heard. It is no secret, and losing it
// only leaves the server to finish that set-up unprompted.

const KEY = 'open-card-setup';

export function openCardSetup(): string | null {
  return localStorage.getItem(KEY);
}

export function rememberCardSetup(id: string): void {
  localStorage.setItem(KEY, id);
}

export function forgetCardSetup(id: string): void {
  if (openCardSetup() === id) localStorage.removeItem(KEY);
}
