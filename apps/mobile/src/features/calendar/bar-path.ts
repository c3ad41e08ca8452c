import { BAND_HEIGHT, type Bar } from "./bars";

const HALF = BAND_HEIGHT / 2;

const rounded = (length: number) => Math.round(length * 100) / 100;

/** One SVG path for all the bars. Each is a slice of its band, round ends included. */
export function barPath(bars: readonly Bar[], cellWidth: number) {
  const capWidth = rounded(Math.min(HALF, cellWidth / 2));
  const arc = `A${capWidth} ${HALF} 0 0 1 `;

  function outline({ left, right, top, bottom, bandMiddle, roundLeft, roundRight }: Bar) {
    const inset = (y: number) => capWidth * (1 - Math.sqrt(1 - ((y - bandMiddle) / HALF) ** 2));
    const leftAt = (y: number) => `${rounded(roundLeft ? left + inset(y) : left)} ${rounded(y)}`;
    const rightAt = (y: number) =>
      `${rounded(roundRight ? right - inset(y) : right)} ${rounded(y)}`;
    return (
      `M${leftAt(top)}L${rightAt(top)}${roundRight ? arc : "L"}${rightAt(bottom)}` +
      `L${leftAt(bottom)}${roundLeft ? arc : "L"}${leftAt(top)}Z`
    );
  }

  return bars.map(outline).join("");
}
