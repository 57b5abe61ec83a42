import { isIos } from './host';

/** An iPhone's number pads have no return key, so they need the bar that holds "Done". */
export function setUpKeyboard(): void {
  if (!isIos) return;
  void import('@capacitor/keyboard').then(({ Keyboard }) =>
    Keyboard.setAccessoryBarVisible({ isVisible: true }),
  );
}
