// Node has these and React Native's Hermes does not, so the app and its libraries are tested without them.
const LACKING = [
    [Array.prototype, 'toSorted'],
    [Array, 'fromAsync'],
    [Object, 'groupBy'],
    [Map, 'groupBy'],
    [Promise, 'try'],
    [Intl, 'PluralRules RelativeTimeFormat ListFormat Segmenter DisplayNames Locale supportedValuesOf'],
    [global, 'FinalizationRegistry crypto'],
];

for (const [owner, names] of LACKING) {
    for (const name of names.split(' ')) delete owner[name];
}
