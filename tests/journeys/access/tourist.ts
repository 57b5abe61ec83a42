import type { Locator, Page } from '@playwright/test';
import type { App } from '../../support/app';
import type { Controls } from '../../support/controls';

export interface Tourist {
  page: Page;
  app: App;
  sandbox: Controls;
  /** Waits for `sign` that the state has been reached, then inspects the screen. */
  stop(name: string, sign: Locator): Promise<void>;
}

export const LONG_NAMES = {
  make: 'MV Agusta',
  model: 'Superveloce 1000 Serie Oro',
  plate: 'WAT-MV 1000',
};
