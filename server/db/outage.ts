/** The network's errors, then PostgreSQL's: connection failures, shutdowns, a transaction left idle and a full server. */
const CODES =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH|08...|57P0[123]|25P03|53300)$/;
/** node-postgres gives these no code. */
const MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether the error, or what caused it, is a connection that could not be made or kept. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as { code?: string };
  return CODES.test(code) || MESSAGES.test(error.message) || isOutage(error.cause);
}
