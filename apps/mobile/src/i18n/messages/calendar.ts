export const calendar = {
  previous: "Previous year",
  next: "Next year",
  summary:
    "The months of {year}, with {count, plural, =0 {no trips} one {# trip, listed below} other {# trips, listed below}}",
  empty: "No trips in {year}",
  emptyHint: "Each trip shows here as a bar across its days.",
} as const;
