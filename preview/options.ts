/**
 * Reads a device setting from the URL fragment. `#fontScale=2` is text at 200%, and `#shareResult=unconfirmed` is an
 * Android share sheet that reports no result.
 */
export function getOption(name: 'fontScale' | 'shareResult'): string | null {
  return new URLSearchParams(location.hash.slice(1)).get(name);
}
