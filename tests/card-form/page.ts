import type { Page } from '@playwright/test';
import { build } from 'esbuild';
import type { CardForm, mountCardForm } from '../../src/lib/platform/card-form';

declare global {
  interface Window {
    mountCardForm: typeof mountCardForm;
    form: CardForm;
    changes: { empty: boolean; complete: boolean; error: string | null }[];
  }
}

export const HTML = `<!doctype html><html lang="en"><title>Card</title>
<meta name="viewport" content="width=device-width">
<body style="margin:16px;font-family:system-ui"><main><div id="card"></div><div class="auth"></div></main>
<script type="module">
  import { mountCardForm } from '/modules/card-form.js';
  window.mountCardForm = mountCardForm;
</script>`;

/** Bundles entries in memory, with lazy imports in chunks of their own. Keyed by path under `base`. */
export async function bundle(base: string, ...entryPoints: string[]): Promise<Map<string, string>> {
  const options = { bundle: true, splitting: true, format: 'esm', write: false } as const;
  const { outputFiles } = await build({ ...options, entryPoints, outdir: base });
  return new Map(outputFiles.map(({ path, text }) => [path, text]));
}

/** Resolves to `mounted`, or to the words that the rider would be shown. */
export function mount(page: Page, cardForm?: string, dark = false): Promise<string> {
  return page.evaluate(
    async (given) => {
      window.changes = [];
      try {
        window.form = await window.mountCardForm({
          config: {
            firebase: { apiKey: '', projectId: '' },
            airwallexEnvironment: 'demo',
            modules: { cardForm: given.cardForm },
          },
          serverUrl: location.origin,
          container: document.querySelector('#card')!,
          authContainer: document.querySelector('.auth')!,
          dark: given.dark,
          onChange: (state) => window.changes.push(state),
        });
        return 'mounted';
      } catch (error) {
        return (error as Error).message;
      }
    },
    { cardForm, dark },
  );
}

/** Resolves to `saved`, or to the words that the rider would be shown. */
export function confirm(
  page: Page,
  setup: { intentId: string; clientSecret: string },
): Promise<string> {
  return page.evaluate(
    (given) =>
      window.form.confirm(given, 'Test Rider').then(
        () => 'saved',
        (error: Error) => error.message,
      ),
    setup,
  );
}
