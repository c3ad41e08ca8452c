import type { Store } from "@reduxjs/toolkit";

/**
 * Wraps `store` for one subtree. While paused, `getState` returns the state at the time of the pause
 * and listeners are not notified. Resuming notifies each listener once.
 */
export function createPausableStore<State>(store: Store<State>) {
  const listeners = new Set<() => void>();
  let pausedState: State | undefined;
  return {
    ...store,
    getState: () => pausedState ?? store.getState(),
    subscribe(listener: () => void) {
      listeners.add(listener);
      const unsubscribe = store.subscribe(() => {
        if (!pausedState) listener();
      });
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    setPaused(isPaused: boolean) {
      pausedState = isPaused ? store.getState() : undefined;
      if (!isPaused) listeners.forEach((listener) => listener());
    },
  };
}
