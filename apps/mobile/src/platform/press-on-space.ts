/** Phones press any focused control from a keyboard by themselves. */
export const pressOnSpace: (press: () => void) => object = () => ({});
