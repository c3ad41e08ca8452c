// Reads the year as an eye would: where a day's number stands, and which colours lie under it.
import type { Page } from "@playwright/test";

export const yearGrid = (page: Page) => page.getByRole("img", { name: /^The months of/ });

/** The middle of a day's number, such as "1 Aug". */
export function placeOf(page: Page, date: string) {
  const [day, month] = date.split(" ");
  return yearGrid(page)
    .getByText(month)
    .locator("..")
    .evaluate((box, day) => {
      const texts = document.createTreeWalker(box, NodeFilter.SHOW_TEXT);
      while (texts.nextNode()) {
        const start = texts.currentNode.textContent!.search(new RegExp(`^${day}$`, "m"));
        if (start < 0) continue;
        const range = new Range();
        range.setStart(texts.currentNode, start);
        range.setEnd(texts.currentNode, start + day.length);
        const { x, y, width, height } = range.getBoundingClientRect();
        return { x: x + width / 2, y: y + height / 2 };
      }
      throw new Error(`The month has no day ${day}.`);
    }, day);
}

/** The colours of the bars on a day, from the top. */
export async function coloursOn(page: Page, date: string) {
  return yearGrid(page).evaluate(
    (grid, { x, y }) => {
      const { left, top } = grid.getBoundingClientRect();
      const fills = [-4, 4].flatMap((offset) =>
        Array.from(grid.querySelectorAll("path"))
          .filter((path) => path.isPointInFill(new DOMPoint(x - left, y - top + offset)))
          .map((path) => path.getAttribute("fill")),
      );
      return [...new Set(fills)];
    },
    await placeOf(page, date),
  );
}

export async function withBars(page: Page, ...dates: string[]) {
  const colours = await Promise.all(dates.map((date) => coloursOn(page, date)));
  return dates.filter((_, index) => colours[index].length > 0);
}

export async function tapDay(page: Page, date: string, lower = 0) {
  const { x, y } = await placeOf(page, date);
  await page.touchscreen.tap(x, y + lower);
}
