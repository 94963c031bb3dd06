/**
 * What Node and Chromium have and Hermes lacks, so that no other test would notice a use of it.
 * `safeOwners` gives, for each package that names the feature, the reason why that is harmless.
 */
export const HERMES_GAPS = [
  {
    feature: 'Intl.PluralRules',
    pattern: /\bIntl\.PluralRules\b/,
    safeOwners: {
      i18next: 'src/i18n loads the polyfill first',
      'intl-pluralrules': 'is the polyfill'
    }
  },
  {
    feature: 'other Intl constructors',
    pattern: /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat|PluralRules|getCanonicalLocales)\w+/,
    safeOwners: {
      i18next: 'only in formats that the next entry rules out',
      valibot: 'only in actions that the next entry rules out'
    }
  },
  {
    feature: 'i18next formats and valibot actions that need them',
    pattern: /\{\{\w+, *(list|relativetime)|\.(graphemes|(min|max|not)(Graphemes|Words))\b/,
    safeOwners: { valibot: 'defines the actions' }
  },
  {
    feature: 'NumberFormat options that iOS lacks',
    pattern: /\b(formatToParts\(|signDisplay:|notation:)/,
    safeOwners: {}
  },
  {
    feature: 'Buffer',
    pattern: /(?<![\w.$])Buffer[.(]\w/,
    safeOwners: { '@shopify/react-native-skia': 'checks that it exists' }
  },
  { feature: 'TextDecoder', pattern: /\bTextDecoder\b/, safeOwners: {} },
  { feature: 'structuredClone', pattern: /(?<![\w.$])structuredClone\(/, safeOwners: {} },
  {
    feature: 'crypto',
    pattern: /\bcrypto\.(getRandomValues|randomUUID|subtle)\b/,
    safeOwners: { 'react-hook-form': 'checks that it exists' }
  },
  {
    feature: 'recent built-in methods',
    pattern:
      /\b(toSorted|(Object|Map)\.groupBy|Array\.fromAsync|Promise\.withResolvers|AbortSignal\.(any|timeout)|throwIfAborted)\(/,
    safeOwners: {}
  }
]
