/** Markup that is known to be ours. Any other value put into a page is escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

export type Content = Html | string | number | null | undefined | false | Content[];

function render(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (Array.isArray(content)) return content.map(render).join('');
  if (content === null || content === undefined || content === false) return '';
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return new Html(parts.map((part, index) => part + render(values[index])).join(''));
}

/**
 * Somebody's own words, which keep their direction to themselves. Controls that would turn them
 * round, or close their isolation early, are left out.
 */
export function typed(text: string): Html {
  return html`<bdi>${text.replace(/[\u202a-\u202e\u2066-\u2069]/g, '')}</bdi>`;
}
