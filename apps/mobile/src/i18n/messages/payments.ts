export const payments = {
  tick: "{label} paid",
  taken: "{amount} taken from your fund",
  shareTaken: "Your share was taken from your fund",
  notTaken: "Marked as paid. Your fund is unchanged.",
  unticked: "{label} marked as unpaid",
  takeFromFund: "Take it from my fund",
  alreadyOut: "Already out of my balance",
  source: {
    title: "Is this already out of your balance?",
    message: "{label} was due on {due}, before you entered your balance on {updated}.",
  },
  refund: {
    title: "Did the money come back?",
    message: "You have updated your balance since you paid {label}.",
    yes: "Yes, add it to my fund",
    no: "No, keep my balance",
  },
} as const;
