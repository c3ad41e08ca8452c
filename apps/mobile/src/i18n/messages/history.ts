export const history = {
  trips: "Trips",
  share: "Your share",
  leaveUsed: "Leave used",
  empty: {
    title: "No past trips yet",
    message: "When a trip is over it moves here, with what it cost you and the leave it took.",
  },
} as const;
