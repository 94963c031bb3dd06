import { describeCode, getCodeGuidance } from '../definitions'
import { listCodes } from '../history'
import { listModuleIds } from '../scan/completeness'

const STATUS_ORDER = ['stored', 'pending', 'permanent']
// A code with no rating may be serious, so it ranks above one that is known to be minor.
const URGENCY_ORDER = ['stopNow', 'soon', 'unrated', 'nextService']

/** Returns the result of `describeCode`, with the code's `guidance` (or null) and `urgency`. */
export async function explainCode(code, make) {
  const [definition, guidance] = await Promise.all([
    describeCode(code, make),
    getCodeGuidance(code, make)
  ])
  return { ...definition, guidance, urgency: guidance?.urgency ?? 'unrated' }
}

export function explainCodes(codes, make) {
  return Promise.all(codes.map(code => explainCode(code, make)))
}

function createFinding(code, entries, explanations) {
  const codeEntries = entries.filter(entry => entry.code === code)
  const explanation = explanations.find(candidate => candidate.code === code) ?? null
  return {
    code,
    explanation,
    urgency: explanation?.urgency ?? 'unrated',
    statuses: STATUS_ORDER.filter(status => codeEntries.some(entry => entry.status === status)),
    moduleIds: listModuleIds(codeEntries)
  }
}

/**
 * Merges `entries` (the `codes` of a ScanResult) into one finding for each code, ordered by its
 * first status and then by urgency. A code that `explanations` lacks is still listed.
 */
export function listFindings(entries, explanations) {
  return listCodes(entries)
    .map(code => createFinding(code, entries, explanations))
    .sort(
      (first, second) =>
        STATUS_ORDER.indexOf(first.statuses[0]) - STATUS_ORDER.indexOf(second.statuses[0]) ||
        URGENCY_ORDER.indexOf(first.urgency) - URGENCY_ORDER.indexOf(second.urgency)
    )
}

/** Returns `[{status, findings}]`, with each finding under its first status only. */
export function groupFindings(findings) {
  return STATUS_ORDER.map(status => ({
    status,
    findings: findings.filter(finding => finding.statuses[0] === status)
  })).filter(group => group.findings.length > 0)
}

/** @returns {'stopNow'|'soon'|'unrated'|'nextService'|'permanentOnly'|'incomplete'|'noCodes'} */
export function getVerdict(findings, isComplete) {
  const urgency = URGENCY_ORDER.find(level => findings.some(finding => finding.urgency === level))
  if (urgency === 'stopNow') return urgency
  // A code that was not read may be more urgent than any that was.
  if (!isComplete) return 'incomplete'
  if (findings.length === 0) return 'noCodes'
  return findings.every(({ statuses }) => statuses[0] === 'permanent') ? 'permanentOnly' : urgency
}

/** Returns the names of the distance fields that `result` has values for. */
export function listDistanceFields(result) {
  return ['distanceWithLampOnKm', 'distanceSinceClearKm'].filter(field => result[field] !== null)
}

export function countUnfinishedMonitors(readiness) {
  return readiness?.monitors.filter(monitor => !monitor.isComplete).length ?? 0
}
