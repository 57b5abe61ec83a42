type Child = Node | string | false | null | undefined;

/** Children become nodes or text, never markup, so whatever a rider typed stays text. */
export function el<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
  ...children: Child[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children.filter((child): child is Node | string => Boolean(child)));
  return element;
}

export const note = (...children: Child[]): HTMLElement =>
  el('p', { className: 'note' }, ...children);

export const row = (...children: Child[]): HTMLElement =>
  el('div', { className: 'row' }, ...children);

export const labelled = (label: string, control: HTMLElement): HTMLElement =>
  el('label', {}, el('span', {}, label), control);

/** One part of the page. */
export interface Panel {
  element: HTMLElement;
  refresh(): Promise<void>;
}

export function section(title: string, ...children: Child[]): HTMLElement {
  return el(
    'section',
    { ariaLabel: title },
    el('h2', {}, title),
    el('div', { className: 'group' }, ...children),
  );
}

/** A list that redraws only the items that changed, so typing and selections outlive a refresh. */
export function liveList<Item>(
  emptyText: string,
  draw: (item: Item) => HTMLElement,
): { element: HTMLElement; show(items: Item[]): void } {
  const element = el('div', { className: 'list' });
  const empty = note(emptyText);
  let drawn = new Map<string, HTMLElement>();
  return {
    element,
    show(items) {
      const next = new Map<string, HTMLElement>();
      for (const item of items) {
        let key = JSON.stringify(item);
        while (next.has(key)) key += '+';
        next.set(key, drawn.get(key) ?? draw(item));
      }
      drawn = next;
      const wanted: Element[] = next.size > 0 ? [...next.values()] : [empty];
      for (const child of Array.from(element.children)) if (!wanted.includes(child)) child.remove();
      wanted.forEach((child, index) => {
        const occupant = element.children[index] ?? null;
        if (occupant !== child) element.insertBefore(child, occupant);
      });
    },
  };
}
