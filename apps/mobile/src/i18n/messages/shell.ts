export const shell = {
  tabs: {
    index: "Trips",
    calendar: "Calendar",
    balances: "Balances",
    friends: "Friends",
    history: "History",
  },
  offline: "Offline — view only",
  goToTrips: "Go to Trips",
  unreachable: {
    title: "Can’t load your plan",
    message:
      "Check your connection. Leeway keeps trying, and works offline once your plan is here.",
  },
  notFound: {
    title: "This link leads nowhere",
    message: "Part of it may be missing. Ask whoever sent it for a new one.",
  },
  crash: {
    title: "Something went wrong",
    message: "Everything you saved is safe in your account. Try again to load it afresh.",
  },
  missingSettings: {
    title: "Leeway has no server yet",
    message:
      "This copy was built without its Supabase address and key. Set these two, then build it again.",
  },
} as const;
