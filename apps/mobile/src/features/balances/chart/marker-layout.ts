export interface Marker<Item> {
  /** Its centre, which may have been nudged away from its items. */
  x: number;
  items: [Item, ...Item[]];
}

/** Each marker takes the items within `reach` of its first, and stands midway between them. */
function gather<Item>(items: readonly Item[], places: readonly number[], reach: number) {
  const markers: Marker<Item>[] = [];
  let from = 0;
  items.forEach((item, index) => {
    const x = places[index]!;
    const last = markers.at(-1);
    if (last && x - from < reach) {
      last.items.push(item);
      last.x = (from + x) / 2;
    } else {
      markers.push({ x, items: [item] });
      from = x;
    }
  });
  return markers;
}

/** Halfway between pushing crowded markers right and pushing them left, and inside the width. */
function spread<Item>(markers: readonly Marker<Item>[], width: number, size: number) {
  return markers.map((marker, index) => {
    const pushes = markers.map(({ x }, other) => x + (index - other) * size);
    const x = (Math.max(...pushes.slice(0, index + 1)) + Math.min(...pushes.slice(index))) / 2;
    const least = (index + 0.5) * size;
    const most = width - (markers.length - index - 0.5) * size;
    return { ...marker, x: Math.min(Math.max(x, least), most) };
  });
}

/** Puts items, given from left to right, on markers `size` apart. They share one only if they must. */
export function layOutMarkers<Item>(
  items: readonly Item[],
  placeOf: (item: Item) => number,
  width: number,
  size: number,
): Marker<Item>[] {
  const places = items.map(placeOf);
  for (let reach = 0; ; reach += size / 4) {
    const wanted = gather(items, places, reach);
    const alone = wanted.length <= 1;
    if (!alone && wanted.length * size > width) continue;
    const placed = spread(wanted, width, size);
    const near = placed.every(({ x }, index) => Math.abs(x - wanted[index]!.x) <= size * 0.75);
    if (alone || near) return placed;
  }
}
