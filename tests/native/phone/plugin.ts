export type Os = 'android' | 'ios';

/** A plugin's native side: its methods by name, each taking the call's options. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any -- Options arrive as untyped JSON.
export type FakePlugin = Record<string, (options: any) => unknown>;

/** What `call.reject(message, code)` sends over the bridge. */
export class Rejection extends Error {
  constructor(
    message: string,
    readonly code?: string,
  ) {
    super(message);
  }
}
