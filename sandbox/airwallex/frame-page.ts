import type { FastifyInstance } from 'fastify';
import { MODULES_PATH } from '../paths';
import { TEST_CARDS } from './test-cards';

// Autofill is off, so that a browser offers no real card to the sandbox.
const field = (id: string, label: string, attributes: string): string => `
  <div class="${id}">
    <label for="${id}">${label}</label>
    <input id="${id}" inputmode="numeric" autocomplete="off" ${attributes}>
  </div>`;

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Card details</title>
<style>
  :root { color-scheme: light; --surface: #fff; --text: #111114; --note: #5c5c64; --line: #8a8a92; --tint: #0058d0; --problem: #b3121b }
  .dark { color-scheme: dark; --surface: #1c1c1e; --text: #f5f5f7; --note: #a6a6ad; --line: #77777e; --tint: #64a8ff; --problem: #ff8a85 }
  * { box-sizing: border-box }
  body { margin: 0; background: var(--surface); color: var(--text); font: 1.0625rem/1.3 system-ui, sans-serif }
  form { display: grid; grid-template-columns: 1fr 1fr; gap: .75rem; padding: 2px }
  form > * { min-width: 0 }
  .number, footer { grid-column: 1 / -1 }
  label, summary, dl { margin: 0; color: var(--note); font-size: .8125rem }
  label { display: block; margin-bottom: .25rem }
  input { width: 100%; min-height: 48px; padding: 0 .75rem; border: 1px solid var(--line); border-radius: 10px; background: none; color: inherit; font: inherit; font-variant-numeric: tabular-nums }
  input::placeholder { color: var(--note) }
  input[aria-invalid='true'] { border-color: var(--problem) }
  :focus-visible { outline: 2px solid var(--tint); outline-offset: -1px }
  button { width: 100%; min-height: 44px; border: 1px solid var(--tint); border-radius: 10px; background: none; color: var(--tint); font: inherit; cursor: pointer }
  button:active { opacity: .6 }
  summary { padding: 14px 0; cursor: pointer }
  dt { color: var(--text); font-variant-numeric: tabular-nums }
  dd { margin: 0 0 .5rem }
</style>
<main><form novalidate>
  ${field('number', 'Card number', 'placeholder="0000 0000 0000 0000"')}
  ${field('expiry', 'Expiry', 'placeholder="MM / YY"')}
  ${field('cvc', 'CVC', 'placeholder="123" enterkeyhint="done"')}
  <footer>
    <button type="button" id="fill">Use a test card</button>
    <details>
      <summary>Sandbox only: never enter a real card</summary>
      <dl>
        <dt>${TEST_CARDS.declinesCharges}</dt><dd>Is saved, then declines every charge</dd>
        <dt>${TEST_CARDS.challenged}</dt><dd>Asks for a 3-D Secure code</dd>
        <dt>${TEST_CARDS.refusedAtOnce}</dt><dd>Is refused</dd>
      </dl>
    </details>
  </footer>
</form></main>
<script type="module" src="${MODULES_PATH}/card-frame.js"></script>
</html>`;

export function framePage(app: FastifyInstance): void {
  app.get('/frame', (_request, reply) => reply.type('text/html; charset=utf-8').send(PAGE));
}
