/** In two halves, which are easier to read out. */
export const codeText = (code: string) => `${code.slice(0, 4)} ${code.slice(4)}`;
