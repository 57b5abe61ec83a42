/** A change of address, as React Router reports it. `key` names the entry in the browser's history. */
export interface Move {
  path: string;
  key: string;
  action: 'PUSH' | 'REPLACE' | 'POP';
}

interface Entry {
  path: string;
  behind?: Entry;
}

interface Entries {
  follow(move: Move): void;
  /** The browser moved to `path`, and the entry in view has been pushed again on top of that. */
  putBackAfter(path: string): void;
  /** Where one step back leads. Undefined for an entry from before the page was loaded. */
  pathBehind(): string | undefined;
}

/** What the app has seen of the browser's history, which a page cannot read. */
export function createEntries(): Entries {
  const byKey = new Map<string, Entry>();
  let current: Entry | undefined;
  return {
    follow({ path, key, action }) {
      const known = byKey.get(key) ?? (action === 'REPLACE' ? current : undefined);
      current = known ?? { path, behind: action === 'PUSH' ? current : undefined };
      current.path = path;
      byKey.set(key, current);
    },
    putBackAfter(path) {
      if (current) current.behind = { path };
    },
    pathBehind: () => current?.behind?.path,
  };
}
