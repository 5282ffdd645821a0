// Node has these and Hermes does not. Without them, code that would crash on a phone fails its tests.
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
delete Object.groupBy;
