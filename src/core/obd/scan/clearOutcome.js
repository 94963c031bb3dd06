import { listModuleIds, mayHideErasableCodes } from './completeness'

// "Response pending": the module may yet have cleared its codes.
const PENDING_NRC = '78'

/**
 * Returns the modules that must acknowledge 04: those that held codes. If the scan may have missed
 * codes, or there are no headers to say which module held them, that is every module.
 */
export function getRequiredModuleIds(scan, statusModuleIds) {
  const holderIds = listModuleIds(scan.codes.filter(({ status }) => status !== 'permanent'))
  const areHoldersKnown =
    !holderIds.includes(null) && !scan.incompleteReasons.some(mayHideErasableCodes)
  if (areHoldersKnown) return holderIds
  return [...statusModuleIds, ...holderIds.filter(moduleId => !statusModuleIds.includes(moduleId))]
}

/** Gives each required module one of `results`. Refusals are assigned first, so none is hidden. */
function assignResults(requiredModuleIds, results) {
  const unassignedResults = [...results]
  return requiredModuleIds.map(moduleId => {
    const index = unassignedResults.findIndex(result => result.moduleId === moduleId)
    if (index < 0) return { moduleId, answer: 'none', nrc: null }
    return unassignedResults.splice(index, 1)[0]
  })
}

function chooseOutcome(answers) {
  if (answers.includes('acknowledged')) {
    return answers.every(answer => answer === 'acknowledged') ? 'cleared' : 'partial'
  }
  return answers.includes('refused') && !answers.includes('none') ? 'refused' : 'unknown'
}

/** Judges the decoded reply to 04. Returns the `outcome` and `modules` of a ClearResult. */
export function judgeClearReply({ answers, refusals }, requiredModuleIds) {
  const results = [
    ...refusals
      .filter(({ nrc }) => nrc !== PENDING_NRC)
      .map(({ moduleId, nrc }) => ({ moduleId, answer: 'refused', nrc })),
    ...answers.map(({ moduleId }) => ({ moduleId, answer: 'acknowledged', nrc: null }))
  ]
  const modules = requiredModuleIds.length > 0 ? assignResults(requiredModuleIds, results) : results
  return { outcome: chooseOutcome(modules.map(module => module.answer)), modules }
}
