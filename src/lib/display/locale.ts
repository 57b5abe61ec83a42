let locale: string | undefined;

/**
 * The locale that dates and amounts are shown in. `navigator.language` would not do: it can be
 * something like `en-US@posix`, at which Intl throws.
 */
export function riderLocale(): string {
  return (locale ??= new Intl.NumberFormat().resolvedOptions().locale);
}
