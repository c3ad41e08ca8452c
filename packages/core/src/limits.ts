/** What forms accept. The database holds the same limits. */
export const LIMITS = {
  tripsPerUser: 500,
  costsPerUser: 10_000,
  staysPerTrip: 100,
  costsPerTrip: 1_000,
  membersPerTrip: 50,
  /** From a trip's first day to its last, counting both. */
  tripDays: 366,
  firstDay: "2000-01-01",
  lastDay: "2099-12-31",
  /** In whole units of any currency. */
  amount: 999_999_999,
  titleLength: 60,
  placeLength: 80,
  labelLength: 80,
  nameLength: 40,
  inviteCodeLength: 8,
  lastSavingDay: 28,
  annualDays: 365,
  earnedPerMonth: 10,
  /** Decimal places in a number of leave days. */
  dayDecimals: 3,
  photoBytes: 5 * 1024 * 1024,
  wrongCodes: 10,
  wrongCodeMinutes: 10,
} as const;
