import { readFile } from "node:fs/promises";
import { setTimeout as pause } from "node:timers/promises";
import { stack } from "./stack";

async function latestMail(email: string) {
  if (stack.mailLog) {
    const mails = (await readFile(stack.mailLog, "utf8")).split(/^To: /m);
    return mails.findLast((mail) => mail.startsWith(`${email}\n`));
  }
  const query = new URLSearchParams({ query: `to:${email}` });
  const response = await fetch(`${stack.mailViewerUrl}/view/latest.txt?${query}`);
  return response.ok ? response.text() : undefined;
}

/** The latest code mailed to an address. Pass the previous one to wait for its replacement. */
export async function latestCode(email: string, previous?: string) {
  for (let attempt = 0; attempt < 100; attempt++) {
    const code = (await latestMail(email.toLowerCase()))?.match(/(?<![\w-])\d{6}(?![\w-])/)?.[0];
    if (code && code !== previous) return code;
    await pause(100);
  }
  throw new Error(`No sign-in code reached ${email}.`);
}
