import { Sheet } from "@/features/shell/sheet";
import { Notice } from "@/ui/notice";

/** Replaces a form that cannot be opened, and shows `reason`. */
export function ClosedSheet({ title, reason }: { title: string; reason: string }) {
  return (
    <Sheet title={title}>
      <Notice tone="neutral" title={reason} />
    </Sheet>
  );
}
