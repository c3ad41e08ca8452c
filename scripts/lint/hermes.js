const message = "Node and browsers have this, but Hermes lacks it on one or both kinds of phone.";

const statics = {
  Intl: [
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "RelativeTimeFormat",
    "Segmenter",
    "supportedValuesOf",
  ],
  Array: ["fromAsync"],
  Iterator: ["from"],
  Map: ["groupBy"],
  Object: ["groupBy"],
};
const methods = ["formatRange", "formatRangeToParts", "formatToParts", "toSorted"];

const iterator = "/^(entries|keys|matchAll|values)$/";
const helper = "/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/";
const syntax = [
  // An iterator helper, as in `map.values().filter(…)`. `Object.values` gives an array.
  `MemberExpression[property.name=${helper}][object.callee.property.name=${iterator}][object.callee.object.name!="Object"]`,
  "Property[key.name=/^(compactDisplay|notation|signDisplay)$/]",
];

export const hermes = {
  files: ["apps/mobile/src/**", "packages/core/src/**"],
  ignores: ["**/*.{test,web}.{ts,tsx}"],
  rules: {
    "no-restricted-properties": [
      "error",
      ...Object.entries(statics).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message })),
      ),
      ...methods.map((property) => ({ property, message })),
    ],
    "no-restricted-syntax": ["error", ...syntax.map((selector) => ({ selector, message }))],
  },
};
