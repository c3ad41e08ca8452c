/** NetInfo listens to `navigator.connection` in Chromium, which misses these two events. */
export function watchNetwork(report: (connected: boolean) => void) {
  const listening = new AbortController();
  const read = () => report(navigator.onLine);
  for (const event of ["online", "offline"])
    window.addEventListener(event, read, { signal: listening.signal });
  read();
  return () => listening.abort();
}
