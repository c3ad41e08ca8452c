export const moveFocusTo = (element: HTMLElement) => element.focus({ preventScroll: true });
