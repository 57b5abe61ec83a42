/** Wraps a handler so that this instance runs the jobs about one session one after another. */
export function inTurnBySession<Data extends { sessionId: string }>(
  handle: (data: Data) => Promise<void>,
): (data: Data) => Promise<void> {
  const latest = new Map<string, Promise<void>>();
  return (data) => {
    const { sessionId } = data;
    const run = (): Promise<void> => handle(data);
    const turn = latest.get(sessionId)?.then(run, run) ?? run();
    latest.set(sessionId, turn);
    return turn.finally(() => {
      if (latest.get(sessionId) === turn) latest.delete(sessionId);
    });
  };
}
