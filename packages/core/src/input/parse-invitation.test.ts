import fc from "fast-check";
import { expect, test } from "vitest";
import { invitationPath, parseInvitation } from "./parse-invitation";

const code = "K7MP4XQ2";
const token = "0123456789abcdef0123456789abcdef";

test.each([
  "K7MP4XQ2",
  " k7mp 4xq2\n",
  "K7MP-4XQ2",
  "k7mp–4xq2.",
  "\u2068K7MP\u00a04XQ2\u2069",
  "Ｋ７ＭＰ　４ＸＱ２",
  "The code is K7MP 4XQ2, see you there",
  "leeway://join/k7mp-4xq2",
  "example.com/join/K7MP4XQ2/",
  "leeway://join/K7MP4XQ2?by=0123",
])("reads %j as a code from the owner", (text) => {
  expect(parseInvitation(text)).toEqual({ ok: true, value: { kind: "trip", code } });
});

test.each([
  `leeway://join/${code}?by=${token}`,
  `LEEWAY://JOIN/${code}?BY=${token.toUpperCase()}`,
  `(https://example.com/join/${code}/?from=chat&by=${token}).`,
  `Come to “a/friend/b”: leeway://join/${code}?by=${token}\n\nOr enter the code K7MP 4XQ2`,
])("keeps the inviter of %j", (text) => {
  expect(parseInvitation(text)).toEqual({ ok: true, value: { kind: "trip", code, by: token } });
});

test.each([
  [" ", "empty"],
  ["K7MP4XQ", "unrecognised"],
  ["K7MP4XQ22", "unrecognised"],
  ["K7MP4Xß", "unrecognised"],
  ["use the code from here", "unrecognised"],
  ["https://example.com/", "unrecognised"],
  ["leeway://join/K7MP", "broken-link"],
  ["leeway://friend/", "broken-link"],
  [`leeway://friend/${token.slice(1)}`, "broken-link"],
])("refuses %j as %s", (text, problem) => {
  expect(parseInvitation(text)).toEqual({ ok: false, problem });
});

const anyToken = fc.stringMatching(/^[a-f0-9]{32}$/);
const anyInvitation = fc.oneof(
  fc.record({ kind: fc.constant("friend"), token: anyToken }),
  fc.record({
    kind: fc.constant("trip"),
    code: fc.stringMatching(/^[A-Z2-9]{8}$/),
    by: fc.option(anyToken, { nil: undefined }),
  }),
);
const scraps = fc.constantFrom("/join/", "/friend/", "?by=", "code ", "K7MP", token, ..."&%-ß/ \n");
const anyText = fc.oneof(fc.string({ unit: scraps }), fc.string({ unit: "binary" }));

test("every link reads back, whatever is written before it", () => {
  const origins = fc.constantFrom("leeway://", "https://example.com/", "exp://localhost:8081/--/");
  const readsBack = fc.property(anyText, origins, anyInvitation, (words, origin, invitation) => {
    const message = `${words}\n${origin}${invitationPath(invitation)}. See you!`;
    expect(parseInvitation(message)).toEqual({ ok: true, value: invitation });
  });
  fc.assert(readsBack, { seed: 4, numRuns: 500 });
});

test("any text is refused, or gives something that is safe in a link", () => {
  const wellFormed = fc.property(anyText, (text) => {
    const parsed = parseInvitation(text);
    expect(parsed.ok ? invitationPath(parsed.value) : parsed.problem).toMatch(
      /^(join\/[A-Z\d]{8}(\?by=[a-f\d]{32})?|friend\/[a-f\d]{32}|empty|broken-link|unrecognised)$/,
    );
  });
  fc.assert(wellFormed, { seed: 5, numRuns: 2_000 });
});
