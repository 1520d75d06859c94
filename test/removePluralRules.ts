// Import this first to load the app as Hermes does, without Intl.PluralRules.
delete Intl.PluralRules;
