import { useSyncExternalStore } from "react";

/** Holds the one toast or question on screen, so that code outside React can put it there. */
export function createSlot<Content>() {
  let content: Content | null = null;
  const listeners = new Set<() => void>();
  const read = () => content;
  const subscribe = (listener: () => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return {
    read,
    subscribe,
    put(next: Content | null) {
      content = next;
      listeners.forEach((listener) => listener());
    },
  };
}

export function useSlot<Content>(slot: ReturnType<typeof createSlot<Content>>) {
  return useSyncExternalStore(slot.subscribe, slot.read);
}
