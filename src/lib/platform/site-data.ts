function isRefused(): boolean {
  try {
    return !sessionStorage;
  } catch {
    return true;
  }
}

/** A browser that blocks a site's cookies refuses it every kind of storage, and throws at its use. */
export const isSiteDataBlocked = isRefused();
