/** A closed page can be woken only by a push vendor, and Leeway uses none. */
export const push = null;
