export type Parsed<Value, Problem> = { ok: true; value: Value } | { ok: false; problem: Problem };

export interface SignOptions {
  allowNegative?: boolean;
}

export const refuse = <const Problem>(problem: Problem) => ({ ok: false, problem }) as const;

export function withSign(
  size: number,
  negative: boolean,
  { allowNegative }: SignOptions,
): Parsed<number, "negative"> {
  if (!negative || size === 0) return { ok: true, value: size };
  return allowNegative ? { ok: true, value: -size } : refuse("negative");
}

/** Where zero stands among Arabic, Persian, Devanagari, Bengali, Thai and Burmese digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];
const FULL_WIDTH_OFFSET = 0xfee0;

function plainCharacter(character: string) {
  const code = character.charCodeAt(0);
  if (code >= 0xff01 && code <= 0xff5e) return String.fromCharCode(code - FULL_WIDTH_OFFSET);
  const zero = ZEROS.find((first) => code >= first && code <= first + 9);
  return zero === undefined ? character : String(code - zero);
}

/** Rewrites the digits, spaces and marks of other keyboards and of pasted text as ASCII. */
export const plainText = (text: string) =>
  text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\u061c]/g, "")
    .replace(/[^ -~]/g, plainCharacter)
    .replace(/\s+/g, " ")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[‘’ʼ´`\u066c]/g, "'")
    .replace(/[。\u066b]/g, ".")
    .replace(/[、\u060c]/g, ",");
