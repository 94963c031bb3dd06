import { listGoneCodes } from '../history'
import { getVerdict, groupFindings, listDistanceFields, listFindings } from './findings'
import { listFreezeFrameKeys } from './gaugeUnits'
import {
  formatDefinitionSet,
  formatDescription,
  formatLampState,
  formatMissingPart,
  formatModuleNames,
  formatSource,
  formatVehicleName,
  listClearAnswers,
  listIncompleteReasons,
  listScanLimits
} from './scanText'

const INDENT = '  '
const LINE_BREAKS = /[\n\v\f\r\u0085\u2028\u2029]+/g

const formatField = (t, labelKey, value) => t('obd.labelledValue', { label: t(labelKey), value })
const formatQuantity = ({ value, unit }) => `${value} ${unit}`

function createVehicleSection({ t, scan, choice, vehicle, formatDateTime }) {
  const model = [vehicle?.year, choice.make, vehicle?.model].filter(Boolean).join(' ')
  return {
    title: t('obd.report.title'),
    lines: [
      formatField(t, 'obd.report.vehicle', formatVehicleName(t, choice)),
      model && formatField(t, 'obd.report.model', model),
      vehicle?.plate && formatField(t, 'obd.report.plate', vehicle.plate),
      formatField(
        t,
        'obd.details.vin',
        scan.result.vin ?? formatMissingPart(t, scan.result, 'vin')
      ),
      formatField(t, 'obd.details.scannedAt', formatDateTime(scan.scannedAt)),
      formatField(t, 'obd.details.protocol', t(`obd.protocols.${scan.result.protocol}`)),
      formatDefinitionSet(t, choice.make)
    ]
  }
}

function createResultSection({ t, scan, formatDistanceKm }, findings) {
  const { result } = scan
  const distanceLines = listDistanceFields(result).map(field =>
    formatField(t, `obd.report.${field}`, formatQuantity(formatDistanceKm(result[field])))
  )
  return {
    title: t('obd.report.result'),
    lines: [
      t(`obd.verdicts.${getVerdict(findings, result.isComplete)}.title`),
      !result.isComplete && t('obd.verdicts.incomplete.message'),
      ...listIncompleteReasons(t, result).map(reason => INDENT + reason),
      scan.isAfterClear && t('obd.history.afterClear'),
      formatLampState(t, result.isLampOn),
      ...distanceLines
    ]
  }
}

function formatFinding({ t, changeByCode }, { code, explanation, statuses, moduleIds }) {
  const details = [
    statuses.map(status => t(`obd.statuses.${status}.title`)).join(', '),
    formatModuleNames(t, moduleIds),
    formatSource(t, explanation),
    changeByCode[code] && t(`obd.changes.${changeByCode[code]}`)
  ]
  return [
    `${code} ${formatDescription(t, explanation)}`,
    INDENT + details.filter(Boolean).join(' | ')
  ]
}

function createCodeSection(context, { status, findings }) {
  return {
    title: context.t(`obd.statuses.${status}.list`),
    lines: findings.flatMap(finding => formatFinding(context, finding))
  }
}

function createClearSection({ t, formatDateTime }, { sentAt, outcome, modules }) {
  return {
    title: t(`obd.clear.outcomes.${outcome}.tag`),
    lines: [
      t('obd.clear.sentAt', { time: formatDateTime(sentAt) }),
      ...listClearAnswers(t, modules)
    ]
  }
}

function createFreezeFrameSection({ t, formatReading }, frame) {
  return {
    title: t('obd.report.freezeFrame', { code: frame.code }),
    lines: listFreezeFrameKeys(frame).map(key =>
      formatField(t, `obd.gauges.${key}`, formatQuantity(formatReading(key, frame.values[key])))
    )
  }
}

function createReadinessSection({ t, scan }) {
  return {
    title: t('obd.report.readiness'),
    lines: (scan.result.readiness?.monitors ?? []).map(({ key, isComplete }) =>
      formatField(
        t,
        `obd.monitors.${key}.title`,
        t(isComplete ? 'obd.readiness.done' : 'obd.readiness.notRun')
      )
    )
  }
}

/**
 * Returns the plain-text report of a scan.
 *
 * @param {object} context `t`, `formatDateTime`, the result of `createReadingFormatters`, and:
 * @param {import('../history/scanRecord').ScanRecord} context.scan
 * @param {import('../history/filing').VehicleChoice} context.choice
 * @param {object} [context.vehicle] The garage's vehicle of `choice`.
 * @param {object[]} context.explanations The result of `explainCodes` for the scan's codes.
 * @param {Object<string, string>} context.changeByCode
 */
export function formatReport(context) {
  const { t, scan, explanations, changeByCode } = context
  const findings = listFindings(scan.result.codes, explanations)
  const sections = [
    createVehicleSection(context),
    createResultSection(context, findings),
    ...groupFindings(findings).map(group => createCodeSection(context, group)),
    { title: t('obd.changes.goneTitle'), lines: listGoneCodes(changeByCode) },
    ...(scan.clear ? [createClearSection(context, scan.clear)] : []),
    ...scan.result.freezeFrames.map(frame => createFreezeFrameSection(context, frame)),
    createReadinessSection(context),
    {
      title: t('obd.report.notes'),
      lines: [...listScanLimits(t, scan.result), t('obd.code.disclaimer')]
    }
  ]

  return (
    sections
      .filter(({ lines }) => lines.length > 0)
      .flatMap(({ title, lines }) => [title.toUpperCase(), ...lines.filter(Boolean), ''])
      // A line break in the user's text must not start a line that reads as part of the report.
      .map(line => line.replace(LINE_BREAKS, ' '))
      .join('\n')
  )
}
