export const sharing = {
  members: "Members",
  you: "{name} (you)",
  owner: "Owns this trip",
  invite: {
    withCode: "Invite with code",
    title: "Invite to {title}",
    untitled: "Invite",
    explain:
      "Anyone with these can join and see the costs. Your link starts them on your leave days.",
    share: "Share invite",
    message:
      "Come along to “{title}”. Join the trip in Leeway:\n{link}\n\nOr tap Join in the app and enter the code {code}",
    off: "Invites are off",
    offExplain: "Nobody can join with the code or a link. Everyone who has joined stays.",
    switchOff: "Switch off",
    switchOffInvite: "Switch off invite",
    switchOn: "Switch invites on",
  },
  code: { label: "Code", copy: "Copy code", copied: "Code copied" },
  link: {
    label: "Link",
    copy: "Copy link",
    copied: "Link copied",
    copiedToSend: "Link copied. Paste it into a message.",
    broken: "Part of this link is missing. Copy all of it, or ask for it again.",
    copyFailed: "That couldn’t be copied. Select it and copy it yourself.",
  },
  replace: {
    action: "New code",
    title: "Make a new code?",
    message:
      "{code} and every link shared so far will stop working. Everyone who has joined stays.",
    confirm: "Replace the code",
  },
  leave: {
    action: "Leave trip",
    title: "Leave {title}?",
    message:
      "What you haven’t paid is split among the others. What you have paid stays on the trip, and out of your fund.",
    nextOwner: "{name} becomes the owner.",
    done: "You left {title}",
  },
  remove: {
    action: "Remove",
    label: "Remove {name}",
    title: "Remove {name} from {title}?",
    message:
      "What they haven’t paid is split among the others, and what they have paid stays under “Former member”. The invite code is replaced, so its links stop working.",
    done: "{name} was removed",
  },
  enter: {
    title: "Join a trip",
    label: "Code or link",
    hint: "Anyone on the trip can send you its 8-character code, or a link to paste here.",
    next: "Continue",
    empty: "Enter the trip’s code, or paste its link.",
    unrecognised: "A code has 8 letters and digits. Check it, or paste the whole link.",
  },
  join: {
    costs: {
      title: "You share its costs",
      text: "Your part counts in your fund, in your own currency.",
    },
    leave: {
      title: "It takes some leave",
      text: "The same days as your inviter, until you edit them.",
    },
    privacy: {
      title: "Your plan stays private",
      text: "Members see your name and shares, never your fund or leave.",
    },
    over: "This trip is over",
    overWhy: "It would go straight to History, where you can’t change your leave days.",
    confirm: "Join trip",
    done: "You joined {title}",
    notFound: "It may have been replaced or switched off. Ask for a new one.",
    another: "Enter another code",
  },
  notNow: "Not now",
} as const;
