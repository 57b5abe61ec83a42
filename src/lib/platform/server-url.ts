/** A phone build is given its server when it is built. The web app is served by its own. */
export const serverUrl: string = new URL(
  (import.meta.env.VITE_SERVER_URL as string | undefined) ?? location.href,
).origin;
