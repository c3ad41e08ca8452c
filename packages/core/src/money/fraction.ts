/** An exact quantity on its way to being rounded once. `under` is above zero. */
export interface Fraction {
  over: bigint;
  under: bigint;
}

export const wholeFraction = (value: number): Fraction => ({ over: BigInt(value), under: 1n });

export const times = (a: Fraction, b: Fraction): Fraction => ({
  over: a.over * b.over,
  under: a.under * b.under,
});

export const dividedBy = (a: Fraction, positive: Fraction): Fraction => ({
  over: a.over * positive.under,
  under: a.under * positive.over,
});

export const minus = (a: Fraction, b: Fraction): Fraction => ({
  over: a.over * b.under - b.over * a.under,
  under: a.under * b.under,
});

/** To the nearest whole number, with halves going away from zero. */
export function rounded({ over, under }: Fraction) {
  const half = under / 2n;
  return Number((over < 0n ? over - half : over + half) / under);
}
