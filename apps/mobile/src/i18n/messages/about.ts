export const about = {
  title: "About",
  link: "About Leeway",
  version: "Version {version}",
  privacy: {
    title: "What is stored, and who sees it",
    intro:
      "Your email, your name and what you enter are stored with your account. There are no ads and no tracking.",
    you: {
      who: "Only you",
      what: "Your email, fund and leave, and this device’s reminder token. Someone you invite to a trip starts with your leave days for it.",
    },
    members: {
      who: "People on a trip",
      what: "Its title, places, dates, photo, budgets, costs and shares, who has paid, and each other’s names.",
    },
    friends: {
      who: "Your friends",
      what: "Your name, and the title, places, dates and photo of your upcoming trips. Never money or leave.",
    },
    links: {
      who: "Anyone with a link",
      what: "An invite shows its trip’s title, dates and photo, and a friend link shows your name. A photo opens for whoever has its address.",
    },
    device: {
      who: "This device",
      what: "A copy of your plan for reading offline. Signing out removes it.",
    },
  },
  sources: "Sources",
  rates: "Exchange rates",
  ratesSource: "Daily, from Fawaz Ahmed’s currency-api (CC0). Your bank’s will differ.",
  photos: {
    title: "Photo credits",
    changes:
      "Each photo was cropped, resized and recompressed, and company signs were blurred in the city skyline. Our versions of the CC BY-SA photos keep their licences. The photographers do not endorse Leeway.",
  },
  licences: {
    title: "Licences",
    link: "Open-source licences",
    intro: "Leeway is built with these open-source packages.",
    failed: "Can’t load the licences",
    failedWhy: "Check your connection, then open this page again.",
    noText: "This package is under the {licence} licence, and comes with no text of its own.",
  },
} as const;
