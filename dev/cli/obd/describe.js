import { describeCode, parseTypedCode } from '../../../src/core/obd/definitions'
import { CodedError } from '../../../src/tools/codedError'

export async function getDefinition(code, make = null) {
  const { description, source } = await describeCode(code, make)
  return { code, description, source }
}

function parseCodeArgument(text) {
  const { code, error } = parseTypedCode(text)
  if (!error) return code
  throw new CodedError(
    'invalidInput',
    `"${text}" is not a fault code (${error}). Expected P, C, B or U, a digit from 0 to 3 and three hex digits, as in P0420.`
  )
}

export function runDescribe({ positionals, make }) {
  if (positionals.length === 0) {
    throw new CodedError('invalidInput', 'describe takes one or more codes, such as P0420.')
  }
  return Promise.all(positionals.map(parseCodeArgument).map(code => getDefinition(code, make)))
}
