export interface Teardown {
  add(step: () => unknown): void;
  /** Runs the steps, last added first. One that fails does not keep the others from running. */
  run(): Promise<void>;
}

function createTeardown(): Teardown {
  const steps: (() => unknown)[] = [];
  async function run(): Promise<void> {
    const step = steps.pop();
    if (!step) return;
    try {
      await step();
    } finally {
      await run();
    }
  }
  return { add: (step) => void steps.push(step), run };
}

/** Starts something made of parts. If it fails half way, the parts already started are stopped. */
export async function startInParts<Started>(
  start: (teardown: Teardown) => Promise<Started>,
): Promise<Started> {
  const teardown = createTeardown();
  try {
    return await start(teardown);
  } catch (error) {
    await teardown.run();
    throw error;
  }
}
