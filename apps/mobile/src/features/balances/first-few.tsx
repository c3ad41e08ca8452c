import { type ReactElement, useState } from "react";

import { numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { Button } from "@/ui/button";

const MORE = 25;

interface Props<Item> {
  items: readonly Item[];
  first: number;
  /** Draws one item, with its key. */
  children: (item: Item) => ReactElement;
}

/** The start of a list that could be long, so that what follows it stays within reach. */
export function FirstFew<Item>({ items, first, children }: Props<Item>) {
  const [limit, setLimit] = useState(first);
  // A last item takes no more room than the button that would hide it.
  const shown = items.length === limit + 1 ? items : items.slice(0, limit);
  const left = items.length - shown.length;
  return (
    <>
      {shown.map(children)}
      {left > 0 && (
        <Button
          kind="link"
          label={t("fund.showMore", { number: numberText(left) })}
          onPress={() => setLimit(limit + MORE)}
        />
      )}
    </>
  );
}
