export const trips = {
  verdict: {
    covered: "Covered",
    short: "Short by {amount}",
    costGap: "{amount} gap on {date}, when {label} is due",
    budgetGap: "{amount} gap on {date}, if you spend the whole {place} budget",
  },
} as const;
