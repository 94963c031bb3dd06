import fs from 'node:fs/promises'
import path from 'node:path'
import * as v from 'valibot'
import { PROTOCOLS } from '../../../src/core/obd/protocol/protocols'
import { CodedError } from '../../../src/tools/codedError'
import { decodeCase } from './decodeCase'

const CASES_SCHEMA = v.array(
  v.pipe(
    v.object({
      id: v.union([v.string(), v.number()]),
      command: v.pipe(v.string(), v.trim(), v.nonEmpty()),
      raw: v.nullish(v.string()),
      chunks: v.nullish(v.array(v.string())),
      protocol: v.nullish(v.picklist(PROTOCOLS), 'unknown'),
      headers: v.nullish(v.boolean(), false)
    }),
    v.check(
      ({ raw, chunks }) => typeof raw === 'string' || Array.isArray(chunks),
      'Expected "raw" or "chunks"'
    )
  )
)

function parseCases(text, filePath) {
  try {
    return v.parse(CASES_SCHEMA, JSON.parse(text), { abortEarly: true })
  } catch (error) {
    const location = v.isValiError(error) ? v.getDotPath(error.issues[0]) : null
    const source = location === null ? filePath : `${filePath}, at index ${location}`
    throw new CodedError('invalidInput', `${source}: ${error.message}`)
  }
}

export async function runDecode({ positionals }) {
  if (positionals.length !== 1) {
    throw new CodedError('invalidInput', 'decode takes one file, a JSON array of cases.')
  }
  // npm runs scripts in the project's root, and puts the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', positionals[0])
  const text = new TextDecoder().decode(await fs.readFile(filePath))
  return parseCases(text, filePath).map(replyCase => ({
    id: replyCase.id,
    ...decodeCase(replyCase)
  }))
}
