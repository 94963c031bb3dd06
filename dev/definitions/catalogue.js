// Reads the catalogue format, which docs/definitions.md describes:
//
//   [oxygenSensorHeater]
//   Oxygen sensor heater
//     P0030 B1S1, P0036 B1S2: control controlLow controlHigh
//   Cylinder {} fuel injector
//     P0261 decimal 1..12: voltageLow voltageHigh performance"output differs from the others"
import fs from 'node:fs'
import path from 'node:path'
import { FAULT_KINDS } from './faultKinds'
import { FAULT_SEQUENCES } from './faultSequences'
import { parsePosition } from './positions'

const CATEGORY_PATTERN = /^\[(\w+)\]$/
const RUN_PATTERN = /^\s+([^:]+):(.+)$/
const CODE_PATTERN = /^[PCBU][0-3][0-9A-F]{3}$/
const START_SEPARATOR_PATTERN = /,(?![^(]*\))/
const START_TOKEN_PATTERN = /\([^)]*\)|\S+/g
const FAULT_TOKEN_PATTERN = /\w*"[^"]+"|\S+/g
const CUSTOM_WORDING_PATTERN = /^(\w*)"(.+)"$/
const SERIES_PATTERN = /^(\d+|[A-Z])\.\.(\d+|[A-Z])$/
const DESIGNATOR_PLACEHOLDER = '{}'
const PART_PLACEHOLDER = '{part}'

function getFaultKind(name) {
  if (!FAULT_KINDS.has(name)) throw new Error(`Unknown fault kind "${name}"`)
  return FAULT_KINDS.get(name)
}

function parseFaultToken(token) {
  const [, kindName, wording] = token.match(CUSTOM_WORDING_PATTERN) ?? []
  if (wording) return [{ ...getFaultKind(kindName || 'fault'), wording }]
  return (FAULT_SEQUENCES[token] ?? [token]).map(getFaultKind)
}

function parseStart(text) {
  const [code, ...tokens] = text.match(START_TOKEN_PATTERN) ?? []
  if (!CODE_PATTERN.test(code)) throw new Error(`Invalid start code in "${text.trim()}"`)
  const start = { code, radix: 16, position: null, designators: [] }
  for (const token of tokens) {
    const position = parsePosition(token)
    if (position) start.position = position
    else if (token === 'decimal') start.radix = 10
    else start.designators.push(token)
  }
  if (start.radix === 10 && /[A-F]/.test(code.slice(1))) {
    throw new Error(`Start code "${code}" is not decimal`)
  }
  return start
}

function getCodeAtOffset({ code, radix }, offset) {
  const number = parseInt(code.slice(1), radix) + offset
  return code[0] + number.toString(radix).toUpperCase().padStart(4, '0')
}

/** Splits a start with a series (`1..12`, `A..F`) into one start every `runLength` codes. */
function expandSeries(start, runLength) {
  const [series, first, last] = start.designators.join(' ').match(SERIES_PATTERN) ?? []
  if (!series) return [start]

  // Letters are the base-36 digits after 9.
  const radix = /\d/.test(first) ? 10 : 36
  const firstValue = parseInt(first, radix)
  const length = parseInt(last, radix) - firstValue + 1
  if (!(length > 1)) throw new Error(`Series "${series}" does not ascend`)
  return Array.from({ length }, (_, index) => ({
    ...start,
    code: getCodeAtOffset(start, index * runLength),
    designators: [(firstValue + index).toString(radix).toUpperCase()]
  }))
}

function insertDesignators(part, designators) {
  const segments = part.split(DESIGNATOR_PLACEHOLDER)
  const placeholderCount = segments.length - 1
  if (designators.length === 0) return part.replaceAll(` ${DESIGNATOR_PLACEHOLDER}`, '')
  if (designators.length !== placeholderCount) {
    throw new Error(`Part "${part}" takes ${placeholderCount} designators, got "${designators}"`)
  }
  return segments.map((segment, index) => segment + (designators[index] ?? '')).join('')
}

function joinNameAndWording(name, wording) {
  if (wording.includes(PART_PLACEHOLDER)) return wording.replace(PART_PLACEHOLDER, name)
  // A part that is itself a signal would otherwise read "Speed signal: signal too low".
  return `${name}: ${wording}`.replace(/(signal(?: \w)?:) signal/, '$1')
}

function formatDescription(part, { designators, position }, wording) {
  const text = joinNameAndWording(insertDesignators(part, designators), wording)
  return position ? `${text} (${position})` : text
}

function expandRun(line, { category, part }) {
  const [, startsText, faultsText] = line.match(RUN_PATTERN) ?? []
  if (!faultsText) throw new Error(`Expected "starts: faults", got "${line.trim()}"`)
  if (!part) throw new Error(`Run "${line.trim()}" has no part`)
  const faults = faultsText.match(FAULT_TOKEN_PATTERN).flatMap(parseFaultToken)
  const starts = startsText
    .split(START_SEPARATOR_PATTERN)
    .map(parseStart)
    .flatMap(start => expandSeries(start, faults.length))
  return starts.flatMap(start =>
    faults.map(({ wording, faultClass }, offset) => ({
      code: getCodeAtOffset(start, offset),
      description: formatDescription(part, start, wording),
      category,
      faultClass
    }))
  )
}

/**
 * Expands catalogue `text` to `[{code, description, category, faultClass}]`.
 * A syntax error names `fileName` and the line number.
 */
export function parseCatalogue(text, fileName) {
  const entries = []
  let category = null
  let part = null
  text.split('\n').forEach((rawLine, lineIndex) => {
    const line = rawLine.trimEnd()
    if (line === '' || line.trimStart().startsWith('#')) return
    if (CATEGORY_PATTERN.test(line)) {
      category = line.match(CATEGORY_PATTERN)[1]
      part = null
    } else if (line.startsWith(' ')) {
      try {
        entries.push(...expandRun(line, { category, part }))
      } catch (error) {
        throw new Error(`${fileName}:${lineIndex + 1}: ${error.message}`, { cause: error })
      }
    } else {
      part = line
    }
  })
  return entries
}

export function readCatalogueFile(filePath) {
  return parseCatalogue(fs.readFileSync(filePath, 'utf8'), path.basename(filePath))
}
