import readline from 'node:readline/promises'
import { clearCodes, openSession, scanVehicle } from '../../../src/core/obd'
import { createClockStandIn } from '../../standIns/clock'
import { getDefinition } from './describe'
import { openTcpChannel } from './tcpChannel'

/** Asks on the terminal. Without one the answer is no, so that a script destroys nothing unread. */
async function confirmDataLoss(unsavedParts) {
  console.error(`Clearing would erase what could not be read: ${unsavedParts.join(', ')}.`)
  if (!process.stdin.isTTY) {
    console.error('Nothing was cleared. Run the command in a terminal to confirm.')
    return false
  }
  const terminal = readline.createInterface({ input: process.stdin, output: process.stderr })
  const answer = await terminal.question('Clear anyway? [y/N] ')
  terminal.close()
  return /^y(es)?$/i.test(answer.trim())
}

/** Lists each code once. `status` and `moduleId` are those of the first of its `reports`. */
function describeCodes(entries, make) {
  const distinctCodes = [...new Set(entries.map(entry => entry.code))]
  return Promise.all(
    distinctCodes.map(async code => {
      const reports = entries
        .filter(entry => entry.code === code)
        .map(({ status, moduleId }) => ({ status, moduleId }))
      return { ...(await getDefinition(code, make)), ...reports[0], reports }
    })
  )
}

async function scanWithoutClearing(session, make) {
  const scan = await scanVehicle(session)
  const codes = await describeCodes(scan.codes, make)
  return { ...scan, codes, cleared: false, remaining: codes }
}

/** Only a complete rescan shows that a code has gone. */
function listRemainingCodes(scanBefore, scanAfter) {
  if (scanAfter?.isComplete) return scanAfter.codes
  return [...(scanAfter?.codes ?? []), ...scanBefore.codes]
}

async function scanAndClear(session, make) {
  const { scanBefore, scanAfter, ...verdict } = await clearCodes(session, { confirmDataLoss })
  const scan = scanBefore ?? (await scanVehicle(session))
  return {
    ...scan,
    codes: await describeCodes(scan.codes, make),
    cleared: verdict.outcome === 'cleared',
    remaining: await describeCodes(listRemainingCodes(scan, scanAfter), make),
    clearing: { ...verdict, rescanIncompleteReasons: scanAfter?.incompleteReasons ?? null }
  }
}

export async function runScan({ tcp, make, clear }) {
  const channel = await openTcpChannel(tcp)
  try {
    const session = await openSession({ channel, clock: createClockStandIn({ rate: 1 }) })
    return await (clear ? scanAndClear(session, make) : scanWithoutClearing(session, make))
  } finally {
    await channel.close()
  }
}
