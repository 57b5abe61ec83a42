/** Resolves at the first SIGINT or SIGTERM. Later ones are ignored: npm passes Ctrl-C on twice. */
export function stopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
