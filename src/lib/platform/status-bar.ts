import { isNative } from './host';

/** Keeps the status bar's text readable on the app's ground, in light and dark. */
export function followColourScheme(): () => void {
  if (!isNative) return () => undefined;
  const dark = matchMedia('(prefers-color-scheme: dark)');
  const apply = () =>
    void import('@capacitor/status-bar').then(({ StatusBar, Style }) =>
      StatusBar.setStyle({ style: dark.matches ? Style.Dark : Style.Light }),
    );
  apply();
  dark.addEventListener('change', apply);
  return () => dark.removeEventListener('change', apply);
}
