/*
 * A browser's translator swaps each text node for a <font>. React still holds the node, so it would
 * write new text where nobody sees it, and throw on removing it. Here the swaps are remembered, and
 * undone in an element as soon as React needs one of its nodes. The translator then does it again.
 */

/** What the translator did to each element's children, in order. */
const swaps = new WeakMap<Node, MutationRecord[]>();
const formerParents = new WeakMap<Node, Node>();
const observer = new MutationObserver(remember);
let guarded = false;

const isFont = (node: Node | null): boolean => node?.nodeName === 'FONT';

function undoSwaps(parent: Node): void {
  const records = swaps.get(parent) ?? [];
  swaps.delete(parent);
  const isChild = (node: Node | null | undefined): node is ChildNode => node?.parentNode === parent;

  for (const { addedNodes, removedNodes, previousSibling, nextSibling } of records.reverse()) {
    // An element may have been moved into a <font>, to follow the other language's word order.
    const back = [...removedNodes].filter(
      (node) => node instanceof Text || isFont(node) || isFont(node.parentNode),
    );
    const [added] = addedNodes;
    if (isChild(added)) added.before(...back);
    else if (isChild(previousSibling)) previousSibling.after(...back);
    else if (isChild(nextSibling)) nextSibling.before(...back);
    else if (parent instanceof Element) parent.append(...back);
    const wasFont = [...removedNodes].some(isFont);
    for (const node of addedNodes) if (isChild(node) && (wasFont || isFont(node))) node.remove();
  }
  // Those were this function's own changes.
  observer.takeRecords();
}

function remember(records: MutationRecord[]): void {
  const touchesFont = ({ target, addedNodes, removedNodes }: MutationRecord) =>
    [...addedNodes].some(isFont) || (swaps.has(target) && [...removedNodes].some(isFont));
  const translated = new Set(records.filter(touchesFont).map(({ target }) => target));
  if (translated.size > 0) guardReactsChanges();

  for (const record of records.filter(({ target }) => translated.has(target))) {
    swaps.set(record.target, [...(swaps.get(record.target) ?? []), record]);
    for (const node of record.removedNodes) {
      formerParents.set(node, record.target);
      if (node instanceof Text) observer.observe(node, { characterData: true });
    }
  }
  for (const { type, target } of records) {
    const parent = type === 'characterData' && formerParents.get(target);
    if (parent && target.parentNode !== parent) undoSwaps(parent);
  }
}

/** A page that is never translated keeps the browser's own methods. */
function guardReactsChanges(): void {
  if (guarded) return;
  guarded = true;
  const original = Object.getOwnPropertyDescriptors(Node.prototype);

  function bringBack(parent: Node, child: Node | null): void {
    if (!child || child.parentNode === parent) return;
    remember(observer.takeRecords());
    undoSwaps(parent);
  }

  Node.prototype.removeChild = function <Child extends Node>(this: Node, child: Child) {
    bringBack(this, child);
    return original.removeChild.value?.call(this, child) as Child;
  };
  Node.prototype.insertBefore = function <Child extends Node>(child: Child, next: Node | null) {
    bringBack(this, next);
    return original.insertBefore.value?.call(this, child, next) as Child;
  };
  Object.defineProperty(Node.prototype, 'textContent', {
    ...original.textContent,
    set(this: Node, text: string) {
      remember(observer.takeRecords());
      swaps.delete(this);
      original.textContent.set?.call(this, text);
    },
  });
}

export function surviveTranslation(): void {
  observer.observe(document.body, { childList: true, subtree: true });
}
