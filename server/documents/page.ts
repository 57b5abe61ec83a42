import { hash } from 'node:crypto';
import type { MoneyLine } from '../../src/lib/domain/breakdown';
import { formatMoney, type Money } from '../../src/lib/domain/money';
import type { PolicyRow } from '../db/schema/policy';
import { formatMoment } from '../policy/format-moment';
import { html, Html, typed, type Content } from './html';
import { STYLE } from './style';

const SCRIPT = "document.querySelector('button').onclick = () => print()";

const hashOf = (source: string): string => `'sha256-${hash('sha256', source, 'base64')}'`;

/** A document loads nothing, and gives its address to nobody. */
export const PAGE_HEADERS = {
  'content-security-policy': `default-src 'none'; img-src data:; style-src ${hashOf(STYLE)}; script-src ${hashOf(SCRIPT)}; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow',
};

// Kept out of the templates, where a formatter would change the bytes that were hashed.
const STYLE_TAG = new Html(`<style>${STYLE}</style>`);
const SCRIPT_TAG = new Html(`<script>${SCRIPT}</script>`);

/** The circumstances in which a document is opened. */
export interface Issue {
  policy: PolicyRow;
  nowMs: number;
  url: string;
  expiresAt: Date;
}

export const amountText = (amount: Money): string => formatMoney(amount, 'en-GB');

export function facts(title: string, rows: [string, Content][], look?: 'sums'): Html {
  const shown = rows.filter(([, value]) => value !== null && value !== false);
  if (shown.length === 0) return html``;
  return html`<section>
    <h2>${title}</h2>
    <dl class="${look}">
      ${shown.map(
        ([label, value]) =>
          html`<div>
            <dt>${label}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>
  </section>`;
}

export const moneyFacts = (lines: MoneyLine[]): [string, Content][] =>
  lines.map(({ label, text, isTotal }) => [label, isTotal ? html`<strong>${text}</strong>` : text]);

function page(title: string, body: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLE_TAG}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}

export interface Document {
  title: string;
  /** Added to the title in the name that a browser gives the PDF. */
  reference?: string;
  body: Html;
  /** Only a certificate prints its link: a kept receipt should not lead anywhere. */
  footnote?: Html;
  actions?: Html;
}

export function documentPage(
  document: Document,
  { policy, nowMs }: Pick<Issue, 'policy' | 'nowMs'>,
): string {
  const { title, reference, body, footnote, actions } = document;
  return page(
    reference ? `${title} ${reference}` : title,
    html`<nav aria-label="This document">
        <button type="button">Print or save as PDF</button>
        ${actions}
      </nav>
      <header>
        <p>${typed(policy.insurerName)}</p>
        <h1>${title}</h1>
      </header>
      <main>${body}</main>
      <footer>
        <p>As recorded on ${formatMoment(nowMs, policy)}. Time zone: ${policy.timeZone}.</p>
        ${footnote} ${policy.legalText && html`<p class="legal">${typed(policy.legalText)}</p>`}
      </footer>
      ${SCRIPT_TAG}`,
  );
}

/** Stands in a document's body for the parts that `pageInParts` is given. */
export const LATER_PARTS = new Html('<!--parts-->');

/** A long document, sent as its parts are written. */
export async function* pageInParts(
  document: Document,
  issue: Issue,
  parts: AsyncIterable<Html>,
): AsyncGenerator<string> {
  const [before = '', after = ''] = documentPage(document, issue).split(LATER_PARTS.markup);
  yield before;
  for await (const part of parts) yield part.markup;
  yield after;
}

export function errorPage(title: string, advice: string): string {
  return page(
    title,
    html`<main>
      <h1>${title}</h1>
      <p>${advice}</p>
    </main>`,
  );
}
