import Papa from 'papaparse'

// A/C, A/D, A/F and A/T are abbreviations, except in "Switch A/C", which names switches A and C.
const SLASHED_ABBREVIATION_PATTERN = /(?<!Switch )\bA\/[CDFT]\b/g

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].flatMap(match => match.slice(1)).filter(Boolean)
}

function joinDistinct(values) {
  return [...new Set(values)].sort().join(',') || null
}

// Each extractor returns a comparable string, or null when the text does not state the fact.
const FACT_EXTRACTORS = {
  bank: text => joinDistinct(listCaptures(text, /\bbank ?#?(\d)/gi)),
  sensor: text => joinDistinct(listCaptures(text, /\bsensors? #?(\d+)(?:(?:\/| and )(\d+))?\b/gi)),
  cylinder: text => joinDistinct(listCaptures(text, /\bcyl(?:inder|\.)? ?#?(\d+)/gi)),
  letter: text =>
    joinDistinct(listCaptures(text.replace(SLASHED_ABBREVIATION_PATTERN, ''), /\b([A-Z])\b/g)),
  // The last occurrence is the fault; an earlier one names a part, as in "low-pressure pump".
  level: text => listCaptures(text.toLowerCase(), /\b(high|low)(?:er than)?\b/g).at(-1) ?? null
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
