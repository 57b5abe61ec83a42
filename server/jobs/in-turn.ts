/** Wraps a handler so that this instance runs the jobs about one session one after another. */
export function inTurnBySession<Data extends { sessionId: string }>(
  handle: (data: Data, jobId: string) => Promise<void>,
): (data: Data, jobId: string) => Promise<void> {
  const latest = new Map<string, Promise<void>>();
  return (data, jobId) => {
    const { sessionId } = data;
    const run = (): Promise<void> => handle(data, jobId);
    const turn = latest.get(sessionId)?.then(run, run) ?? run();
    latest.set(sessionId, turn);
    return turn.finally(() => {
      if (latest.get(sessionId) === turn) latest.delete(sessionId);
    });
  };
}
