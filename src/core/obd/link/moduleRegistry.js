/**
 * Remembers which modules support each PID of service 01, so that a missing answer is noticed.
 * Without headers every module id is null, and only the number of modules is known.
 */
export function createModuleRegistry() {
  const supportByPid = new Map()

  /** `moduleIds` has one entry for each module that a single reply shows to support `pid`. */
  function addModules(pid, moduleIds) {
    const previous = supportByPid.get(pid) ?? { ids: [], count: 0 }
    const ids = [...new Set([...previous.ids, ...moduleIds])].filter(id => id !== null)
    const unnamedCount = moduleIds.filter(id => id === null).length
    supportByPid.set(pid, { ids, count: Math.max(previous.count, ids.length, unnamedCount) })
  }

  /** Returns one entry for each module that supports `pid`. */
  function getModuleIds(pid) {
    const { ids, count } = supportByPid.get(pid) ?? { ids: [], count: 0 }
    return [...ids, ...Array(count - ids.length).fill(null)]
  }

  return {
    addModules,
    getModuleIds,

    /** Records a decoded reply to the support mask PID `maskPid`. */
    addSupportReply(maskPid, { answers }) {
      for (const pid of new Set(answers.flatMap(({ value }) => value.get(maskPid)))) {
        const supporters = answers.filter(({ value }) => value.get(maskPid).includes(pid))
        addModules(
          pid,
          supporters.map(answer => answer.moduleId)
        )
      }
    },

    isSupported: pid => getModuleIds(pid).length > 0
  }
}

/** Returns the entries of `expectedIds` that no message accounts for; one message accounts for one. */
export function findMissingModuleIds(expectedIds, messages) {
  const missingIds = [...expectedIds]
  for (const { moduleId } of messages) {
    const index = missingIds.indexOf(moduleId)
    if (index >= 0) missingIds.splice(index, 1)
  }
  return missingIds
}
