import { BYTES_PER_MB } from '../../core/dashcam/storageLimits'
import { i18n } from '../../i18n'
import { formatNumber } from '../../tools/formatting'

const MB_PER_GB = 1000

/** Returns `{ value, unit }`. Sizes round up to a whole MB, so only an empty file reads "0 MB". */
export function formatSize(sizeBytes) {
  const sizeMB = Math.ceil(sizeBytes / BYTES_PER_MB)
  if (sizeMB < MB_PER_GB) {
    return { value: formatNumber(sizeMB), unit: i18n.t('dashcam.units.megabytes') }
  }
  const fractionDigits = sizeMB % MB_PER_GB === 0 ? 0 : 1
  const value = formatNumber(sizeMB / MB_PER_GB, fractionDigits)
  return { value, unit: i18n.t('dashcam.units.gigabytes') }
}

export function formatSizeText(sizeBytes) {
  return i18n.t('common.quantity', formatSize(sizeBytes))
}
