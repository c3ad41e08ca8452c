export const reminders = {
  title: "Reminders",
  kinds: {
    due: { title: "Payments due", detail: "Three days before, at 9 in the morning" },
    short: { title: "New shortfalls", detail: "When a trip is no longer covered" },
    joined: { title: "New members", detail: "When someone joins one of your trips" },
  },
  timing:
    "Shortfalls and new members are noticed when you open Leeway, or when your phone lets it check in the background. Reminders never show amounts.",
  unavailable: {
    browser: "A browser makes no reminders",
    expoGo: "Expo Go makes no reminders",
    message:
      "The Leeway app on your phone tells you when a payment is due, a trip turns short or someone joins.",
  },
  unasked: {
    title: "Reminders need your permission",
    message: "Leeway will ask when it first has something to remind you of.",
    action: "Allow now",
  },
  denied: {
    title: "Notifications are off for Leeway",
    message: "You’ll get no reminders until you allow them in your phone’s settings.",
    action: "Open settings",
  },
  notes: {
    due: "{others, plural, =0 {{label} is} one {{label} and 1 more cost are} other {{label} and # more costs are}} due on {date}.",
    short: "Your fund won’t cover this trip. Tap to see the shortfall.",
    joined: "{name} joined the trip.",
  },
} as const;
