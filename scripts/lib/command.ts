import { execa, ExecaError } from "execa";

/** Runs a program, the project's own tools included, with its output on this terminal. */
export const run = execa({ stdio: "inherit", preferLocal: true });

/** Something that the person running a command can put right, so it needs no stack trace. */
export class UsageError extends Error {}

/** Runs the body of a script and then exits, which stops whatever it started. */
export async function command(body: () => Promise<unknown>): Promise<never> {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit(130));
  try {
    await body();
    process.exit(0);
  } catch (error) {
    const explained = error instanceof UsageError || error instanceof ExecaError;
    console.error(explained ? `\n${error.message}` : error);
    process.exit(1);
  }
}

/** The entry of `choices` that a command-line argument names. */
export function choose<T>(choices: Record<string, T>, name: string): T {
  if (Object.hasOwn(choices, name)) return choices[name] as T;
  throw new UsageError(`"${name}" is not one of: ${Object.keys(choices).join(", ")}.`);
}

export function announce(title: string) {
  console.log(`\n── ${title} ──`);
}
