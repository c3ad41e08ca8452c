export * from "./dates/day";
export * from "./input/parse-amount";
export * from "./input/parse-days";
export type { Parsed } from "./input/typed-number";
export * from "./limits";
export * from "./money/currency";
export { convert } from "./money/exchange";
export type * from "./plan";
