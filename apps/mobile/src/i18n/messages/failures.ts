const SERVER_FAILED = "Something went wrong on the server. Try again in a moment.";
const SIGNED_OUT = "You were signed out, so this can’t be saved yet.";

/** A sentence for each `FailureCode`. */
export const failures = {
  unreachable: "Leeway can’t reach its server. Check your connection, then try again.",
  server_failed: SERVER_FAILED,
  session_ended: SIGNED_OUT,

  account_exists: "This email has an account already. Sign in, or use a code.",
  sign_in_refused: "{detail}",
  wrong_code: "That code is wrong or has expired. Check it, or send a new one.",
  wrong_password: "That email and password don’t match. If you’ve forgotten it, use a code.",

  amount_limit: "The largest amount is {detail}.",
  date_limit: "Choose a date from 2000 to 2099.",
  member_limit: "A trip can have at most {detail} members.",
  stay_limit: "A trip can have at most {detail} stays.",
  text_limit: "Use at most {detail} characters.",
  trip_cost_limit: "A trip can have at most {detail} costs.",
  trip_length_limit: "A trip can last at most {detail} days.",
  trip_limit: "You can have at most {detail} trips. Delete or leave one first.",
  user_cost_limit: "You can have at most {detail} costs across your trips.",
  wrong_code_limit: "That was {detail} wrong codes in 10 minutes. Wait a while, then try again.",

  amount_too_small: "Enter an amount above zero.",
  before_balance_update:
    "Your balance of {detail} already includes this. Choose that day or later.",
  code_not_found: "Code not found",
  cost_not_found: "This cost has been deleted.",
  currency_fixed: "A share is paid, so this cost stays in {detail}.",
  end_before_start: "The last day can’t be before the first.",
  entry_not_found: "This has been removed, or settled by a balance update.",
  last_stay: "A trip needs at least one stay. Delete the trip instead.",
  link_not_found: "This friend link no longer works. Ask for a new one.",
  member_not_found: "That person is no longer on this trip.",
  no_plan: "Set up your fund and leave first.",
  no_rates: "Waiting for exchange rates. Try again once they have arrived.",
  not_owner: "Only the trip’s owner can change this.",
  not_signed_in: SIGNED_OUT,
  out_of_range: "One of these numbers is outside its range.",
  own_link: "This is your own friend link.",
  photo_invalid: "That photo can’t be used. Choose another.",
  split_empty: "Choose at least one person to split it among.",
  stay_not_found: "That stay has been deleted.",
  stay_overlap: "These dates overlap your stay in {detail}.",
  text_blank: "A name can’t be blank.",
  trip_not_found: "This trip has been deleted, or you are no longer on it.",

  bad_request: SERVER_FAILED,
  not_scheduler: SERVER_FAILED,
  rates_invalid: SERVER_FAILED,
} as const;
