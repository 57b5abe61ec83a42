/** Where the sandbox's parts answer. The console's script reads this too. */
export const SANDBOX_PREFIX = '/sandbox';
export const MODULES_PATH = `${SANDBOX_PREFIX}/modules`;

/** A request with this header meets none of the faults, so the controls work while they are on. */
export const SKIP_FAULTS_HEADER = 'sandbox-skip-faults';
