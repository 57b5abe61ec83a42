import { useVisit } from './use-visit';

export { useOnResume } from './use-resume';

export function useIsShowing(): boolean {
  return useVisit().showing;
}

export function useOnReturn(onReturn: () => void): void {
  useVisit({ onReturn });
}
