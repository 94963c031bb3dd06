import Papa from 'papaparse'

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1])
}

function joinDistinct(values) {
  return [...new Set(values)].sort().join(',') || null
}

// Each extractor returns a comparable string, or null when the text does not state the fact.
const FACT_EXTRACTORS = {
  bank: text => joinDistinct(listMatches(text, /\bbank #?(\d)/gi)),
  sensor: text => joinDistinct(listMatches(text, /\bsensor #?(\d+)\b/gi)),
  cylinder: text => joinDistinct(listMatches(text, /\bcyl(?:inder|\.)? ?#?(\d+)/gi)),
  // Abbreviations such as A/C and A/T are not letter designators.
  letter: text => joinDistinct(listMatches(text.replace(/\bA\/[CDFT]\b/g, ''), /\b([A-Z])\b/g)),
  // The last occurrence is the fault; an earlier one names a part, as in "low-pressure pump".
  level: text => listMatches(text.toLowerCase(), /\b(high|low)(?:er than)?\b/g).at(-1) ?? null
}

/**
 * Compares the bank, sensor, cylinder, letter designator and high/low level that `description`
 * states with those of the fact sheet's `title`. Returns `[{fact, expected, actual}]`, where null
 * means "not stated".
 */
export function findDisagreements(description, title) {
  return Object.entries(FACT_EXTRACTORS)
    .map(([fact, extractFact]) => ({
      fact,
      expected: extractFact(title),
      actual: extractFact(description)
    }))
    .filter(({ expected, actual }) => expected !== actual)
}

/** Parses the fact sheet's CSV text to `[{code, make, title}]`. */
export function parseFactSheet(csvText) {
  return Papa.parse(csvText, { header: true, skipEmptyLines: true }).data
}
