import type { ComponentProps } from "react";

import { useWrite } from "@/features/forms/use-write";
import { useOffline } from "@/store/hooks";
import { Button } from "@/ui/button";

interface Props extends ComponentProps<typeof Button> {
  /** Nothing is written unless this resolves with true. */
  askFirst?: () => Promise<boolean | null>;
  request: () => Promise<unknown>;
  onDone?: () => void;
}

/** A button that makes one write, with its own spinner. */
export function WriteButton({ askFirst, request, onDone, ...button }: Props) {
  const offline = useOffline();
  const { run, busy } = useWrite();
  async function press() {
    if (!askFirst || (await askFirst())) await run(request, onDone);
  }
  return <Button {...button} busy={busy} disabled={offline || busy} onPress={press} />;
}
