/** Picks one of `count` built-in covers, the same on every device. The hash is FNV-1a. */
export function coverIndex(tripId: string, count: number) {
  let hash = 0x811c9dc5;
  for (let at = 0; at < tripId.length; at++) {
    hash = Math.imul(hash ^ tripId.charCodeAt(at), 0x01000193);
  }
  return (hash >>> 0) % count;
}
