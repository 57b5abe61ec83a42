import { execSync } from 'node:child_process';
import { chromiumPath } from '../tests/support/chromium';

// Playwright downloads nothing if it already has its browser.
if (!chromiumPath) execSync('playwright install --no-shell chromium', { stdio: 'inherit' });
