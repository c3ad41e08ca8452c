import { ask } from "@/platform/ask";

/** Confirms a destructive action. Resolves with true, or with null if the user cancels. */
export const askIfSure = (title: string, message: string, label: string) =>
  ask({ title, message, choices: [{ label, answer: true, destructive: true }] });
