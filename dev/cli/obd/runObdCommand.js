import { parseArgs } from 'node:util'
import { CodedError } from '../../../src/tools/codedError'
import { runDecode } from './decode'
import { runDescribe } from './describe'
import { runScan } from './scan'

const INCONCLUSIVE_EXIT_CODE = 2

const USAGE = `Usage:
  npm run -s obd -- decode CASES.json --json
  npm run -s obd -- describe [--make M] CODE... --json
  npm run -s obd -- scan --tcp HOST:PORT [--make M] [--clear] --json`

const SUBCOMMANDS = {
  decode: { run: runDecode, allowPositionals: true, options: {} },
  describe: { run: runDescribe, allowPositionals: true, options: { make: { type: 'string' } } },
  scan: {
    run: runScan,
    allowPositionals: false,
    options: { tcp: { type: 'string' }, make: { type: 'string' }, clear: { type: 'boolean' } }
  }
}

/** Returns `{ output, exitCode }`. `output` is JSON: one line with `--json`, indented without. */
export async function runObdCommand(commandLineArguments) {
  if (commandLineArguments.includes('--help')) return { output: USAGE, exitCode: 0 }
  const [name = '', ...args] = commandLineArguments
  if (!Object.hasOwn(SUBCOMMANDS, name)) {
    throw new CodedError('invalidInput', `"${name}" is not a command.\n${USAGE}`)
  }

  const { run, allowPositionals, options } = SUBCOMMANDS[name]
  const { values, positionals } = parseArgs({
    args,
    allowPositionals,
    options: { ...options, json: { type: 'boolean' } }
  })
  const result = await run({ ...values, positionals })
  // A script that reads only `codes` must not take an incomplete scan for an all-clear.
  const isInconclusive = result.isComplete === false && result.codes.length === 0
  return {
    output: JSON.stringify(result, null, values.json ? 0 : 2),
    exitCode: isInconclusive ? INCONCLUSIVE_EXIT_CODE : 0
  }
}
