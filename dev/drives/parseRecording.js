import Papa from 'papaparse'

import { CodedError } from '../../src/tools/codedError'

const COLUMNS = [
  { name: 't_ms', key: 'timeMs', isRequired: true },
  { name: 'lat', key: 'lat', isRequired: true },
  { name: 'lon', key: 'lon', isRequired: true },
  { name: 'alt_m', key: 'altitudeM' },
  { name: 'speed_mps', key: 'speedMps' },
  { name: 'course_deg', key: 'courseDeg' },
  { name: 'accuracy_m', key: 'accuracyM' }
]

const HEADER_PATTERN = /(^|[,;\t|])[\s"]*t[_ ]ms[\s"]*([,;\t|]|$)/i
const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i
const MISSING_VALUE_PATTERN = /^(|-|na|#?n\/a|nan|null|none)$/i
const ROUNDED_TIMESTAMP_PATTERN = /^\d([.,]\d{0,11})?e/i

const createLineError = (lineNumber, message) =>
  new CodedError('INVALID_RECORDING', `line ${lineNumber}: ${message}`)

function locateColumns({ cells, lineNumber }) {
  const names = cells.map(cell => cell.toLowerCase().replaceAll(' ', '_'))
  return COLUMNS.map(column => {
    const index = names.indexOf(column.name)
    if (index === -1 && column.isRequired) {
      throw createLineError(lineNumber, `the header has no column ${column.name}`)
    }
    if (index !== names.lastIndexOf(column.name)) {
      throw createLineError(lineNumber, `the header has column ${column.name} twice`)
    }
    return { ...column, index }
  })
}

function parseCell(cell, { name, isRequired }, lineNumber) {
  if (MISSING_VALUE_PATTERN.test(cell)) {
    if (isRequired) throw createLineError(lineNumber, `${name} is missing`)
    return null
  }
  const decimalText = cell.replace(',', '.').replace('−', '-')
  if (!NUMBER_PATTERN.test(decimalText) || !Number.isFinite(Number(decimalText))) {
    throw createLineError(lineNumber, `${name} is "${cell}", which is not a plain number`)
  }
  if (name === 't_ms' && ROUNDED_TIMESTAMP_PATTERN.test(cell)) {
    throw createLineError(lineNumber, `t_ms "${cell}" is rounded; save it with all its digits`)
  }
  return Number(decimalText)
}

function parseFix({ cells, lineNumber }, columns, headerLength) {
  if (cells.slice(headerLength).some(cell => cell !== '')) {
    throw createLineError(lineNumber, `${cells.length} cells, but the header has ${headerLength}`)
  }
  return Object.fromEntries(
    columns.map(column => [column.key, parseCell(cells[column.index] ?? '', column, lineNumber)])
  )
}

/** Returns the non-empty rows from the header on, as `{ cells, lineNumber }`. */
function readRows(text) {
  const lines = text.split(/\r\n|\r|\n/)
  const headerIndex = lines.findIndex(line => HEADER_PATTERN.test(line))
  if (headerIndex === -1) {
    throw createLineError(1, 'expected UTF-8 text with a header that names t_ms, lat and lon')
  }
  const { delimiter } = Papa.parse(lines[headerIndex]).meta
  const { data, errors } = Papa.parse(lines.slice(headerIndex).join('\n'), { delimiter })

  const rows = []
  let lineNumber = headerIndex + 1
  for (const cells of data) {
    rows.push({ cells: cells.map(cell => cell.trim()), lineNumber })
    // A quoted cell may span several lines.
    lineNumber += cells.join('').split('\n').length
  }
  if (errors.length > 0) throw createLineError(rows[errors[0].row].lineNumber, errors[0].message)
  return rows.filter(({ cells }) => cells.some(cell => cell !== ''))
}

/** Parses a CSV recording into fixes. Throws a CodedError whose message names the line. */
export function parseRecording(text) {
  const [header, ...rows] = readRows(text)
  const columns = locateColumns(header)
  if (rows.length === 0) throw createLineError(header.lineNumber, 'no fixes follow the header')
  return rows.map(row => parseFix(row, columns, header.cells.length))
}
