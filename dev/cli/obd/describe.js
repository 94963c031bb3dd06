import { describeCode, parseTypedCode } from '../../../src/core/obd/definitions'
import { UNKNOWN_DEFINITION } from '../../../src/core/obd/definitions/describeCode'
import { CodedError } from '../../../src/tools/codedError'

export async function getDefinition(code, make = null) {
  const { description, source } = await describeCode(code, make)
  return { code, description, source }
}

/** A malformed `text` gets an entry with an `error`, so that the other codes are still described. */
function describeArgument(text, make) {
  const { code, error } = parseTypedCode(text)
  if (!error) return getDefinition(code, make)
  return {
    code: text,
    ...UNKNOWN_DEFINITION,
    error: `"${text}" is not a fault code (${error}). Expected P, C, B or U, a digit from 0 to 3 and three hex digits, as in P0420.`
  }
}

export function runDescribe({ positionals, make }) {
  if (positionals.length === 0) {
    throw new CodedError('invalidInput', 'describe takes one or more codes, such as P0420.')
  }
  return Promise.all(positionals.map(text => describeArgument(text, make)))
}
