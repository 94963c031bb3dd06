import { format } from 'date-fns/format'

const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g

// Intl.NumberFormat is slow to initialise and, on Android, calls into Java for every number. This
// runs during the launch and on every GPS fix.
export function formatNumber(value, fractionDigits = 0) {
  const digits = Math.abs(value).toFixed(fractionDigits)
  const sign = value < 0 && Number(digits) > 0 ? '-' : ''
  return sign + digits.replace(/^\d+/, integerPart => integerPart.replace(THOUSANDS_BOUNDARY, ','))
}

export function formatDate(date) {
  return format(date, 'd MMM yyyy')
}

export function formatTime(date, uses24HourClock) {
  return format(date, uses24HourClock ? 'HH:mm' : 'h:mm a')
}
