/** The wording that the screens and the report share. `t` is i18next's translate function. */

import { findMake } from '../definitions'
import { getModuleRole } from '../scan/moduleRole'
import { countUnfinishedMonitors } from './findings'

export function formatModuleNames(t, moduleIds) {
  return moduleIds
    .map(moduleId => t(`obd.modules.${getModuleRole(moduleId)}`, { moduleId }))
    .join(', ')
}

export function formatVehicleName(t, { vehicleId, vehicleName, make }) {
  if (vehicleId) return vehicleName
  if (vehicleName) return t('obd.vehicle.deleted', { name: vehicleName })
  return make ? t('obd.vehicle.otherWithMake', { make }) : t('obd.vehicle.unnamed')
}

/** Names the definitions that apply to `make`, as typed. */
export function formatDefinitionSet(t, make) {
  const knownMake = findMake(make)
  return knownMake
    ? t('obd.vehicle.makeDefinitions', { make: knownMake.name })
    : t('obd.vehicle.genericDefinitions')
}

export function formatDescription(t, { source, description, system }) {
  return source === 'unknown'
    ? t('obd.code.unknown', { system: t(`obd.code.systems.${system}`) })
    : description
}

export function formatSource(t, { source, makeName }) {
  return t(`obd.code.sources.${source}`, { make: makeName })
}

export function formatLampState(t, isLampOn) {
  if (isLampOn === null) return t('obd.lamp.unread')
  return t(isLampOn ? 'obd.lamp.on' : 'obd.lamp.off')
}

export function formatReadinessSummary(t, readiness) {
  const totalCount = readiness.monitors.length
  const doneCount = totalCount - countUnfinishedMonitors(readiness)
  return t('obd.readiness.summary', { doneCount, totalCount })
}

function formatIncompleteReason(t, { key, status, moduleId, ...counts }) {
  const text = t(`obd.incomplete.${key}`, { list: t(`obd.statuses.${status}.list`), ...counts })
  if (moduleId === null) return text
  return t('obd.labelledValue', { label: formatModuleNames(t, [moduleId]), value: text })
}

export function listIncompleteReasons(t, result) {
  return [...new Set(result.incompleteReasons.map(reason => formatIncompleteReason(t, reason)))]
}

/** Returns a sentence for each kind of fault that even a complete `result` cannot rule out. */
export function listScanLimits(t, { readiness, unsupportedStatuses }) {
  const unfinishedCount = countUnfinishedMonitors(readiness)
  return [
    ...(unfinishedCount > 0 ? [t('obd.limits.selfTests', { count: unfinishedCount })] : []),
    ...unsupportedStatuses.map(status =>
      t('obd.limits.unsupported', { list: t(`obd.statuses.${status}.list`) })
    ),
    t('obd.limits.otherModules')
  ]
}

/** Returns a sentence for each module's answer to a clear. */
export function listClearAnswers(t, modules) {
  return modules.map(({ moduleId, answer }) =>
    t('obd.labelledValue', {
      label: formatModuleNames(t, [moduleId]),
      value: t(`obd.clear.answers.${answer}`)
    })
  )
}

/** Says why `result` has no value for `part`, one of the values of `unreadParts`. */
export function formatMissingPart(t, result, part) {
  return t(result.unreadParts.includes(part) ? 'obd.details.unread' : 'obd.details.notReported')
}
