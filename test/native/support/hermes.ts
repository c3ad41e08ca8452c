// Takes away what Node has and Hermes lacks, from the app and from every library that it loads.
const remove = (owner: object, ...names: string[]) =>
  names.forEach((name) => Reflect.deleteProperty(owner, name));

remove(Intl, "PluralRules", "RelativeTimeFormat", "DisplayNames", "ListFormat", "Segmenter");
remove(Intl, "Locale", "DurationFormat", "supportedValuesOf");
remove(Intl.DateTimeFormat.prototype, "formatRange", "formatRangeToParts");
remove(Intl.NumberFormat.prototype, "formatRange", "formatRangeToParts");
if (process.env.EXPO_OS === "ios") remove(Intl.NumberFormat.prototype, "formatToParts");

remove(Array, "fromAsync");
remove(Array.prototype, "toSorted");
remove(Object, "groupBy");
remove(Map, "groupBy");

const everyIterator = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
remove(everyIterator, ...Object.getOwnPropertyNames(everyIterator));
remove(globalThis, "Iterator");
