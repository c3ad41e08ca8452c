import type { Store } from "@reduxjs/toolkit";

/** A view of a store that stands still while it is paused, and catches up when it no longer is. */
export function pausable<State>(store: Store<State>) {
  const listeners = new Set<() => void>();
  let held: State | undefined;
  return {
    ...store,
    getState: () => held ?? store.getState(),
    subscribe(listener: () => void) {
      listeners.add(listener);
      const stop = store.subscribe(() => {
        if (!held) listener();
      });
      return () => {
        listeners.delete(listener);
        stop();
      };
    },
    setPaused(paused: boolean) {
      held = paused ? store.getState() : undefined;
      if (!paused) listeners.forEach((listener) => listener());
    },
  };
}
