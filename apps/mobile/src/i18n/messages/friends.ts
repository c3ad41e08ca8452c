export const friends = {
  add: "Add friend",
  message: "Add me on Leeway, and we’ll see each other’s upcoming trips:\n{link}",
  count: "{count, plural, one {{number} friend} other {{number} friends}}",
  going:
    "{count, plural, one {{first} is going} =2 {{first} and {second} are going} =3 {{first}, {second} and {third} are going} other {{first}, {second} and {more} more are going}}",
  you: "You",
  empty: {
    title: "Share your link to see friends' trips",
    message: "You see each other’s places, dates and photos, never money or leave.",
  },
  noTrips: {
    title: "No trips coming up",
    message: "When a friend plans or joins a trip, it shows here under its month.",
  },
  list: {
    title: "Your friends",
    open: "See all",
    explain: "They see the title, places, dates and photo of your upcoming trips.",
  },
  remove: {
    title: "Remove {name} as a friend?",
    message:
      "You stop seeing each other’s trips here, and stay on any that you share. If they have your link, replace it so that they can’t add you again.",
  },
  link: {
    title: "Your friend link",
    explain:
      "Anyone who has this link can become your friend, and see where and when you’re going.",
    share: "Share link",
    replace: "Replace link",
    replaceTitle: "Replace your link?",
    replaceMessage: "The link you have shared so far will stop working. Your friends stay.",
    replaced: "You have a new link",
  },
  paste: {
    title: "Paste a link",
    label: "Friend’s link",
    hint: "Your friend gets it from Add friend. Their whole message works too.",
    empty: "Paste the link that your friend sent.",
    unrecognised: "That isn’t a Leeway link. Copy the whole link, then paste it here.",
  },
  confirm: {
    title: "Add {name} as a friend?",
    youSee: {
      title: "You’ll see their upcoming trips",
      text: "The title, places, dates and photo of each.",
    },
    theySee: {
      title: "They’ll see yours",
      text: "Those you plan or join, until either of you ends it.",
    },
    privacy: {
      title: "Money and leave stay private",
      text: "Friends never see costs, funds or leave.",
    },
    done: "You and {name} are now friends",
    own: "This is your own link",
    ownMessage: "Send it to someone, and you’ll see each other’s trips once they open it.",
    already: "You and {name} are already friends",
    alreadyMessage: "Their upcoming trips are in your Friends tab.",
    seeTrips: "See their trips",
    notFound: "This link no longer works",
    notFoundMessage: "It may have been replaced. Ask your friend for a new one.",
    another: "Paste another link",
  },
} as const;
