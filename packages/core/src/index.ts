export * from "./dates/day";
export * from "./money/currency";
export type * from "./plan";
