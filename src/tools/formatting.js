import { format } from 'date-fns/format'

// Constructing an Intl.NumberFormat is slow on Hermes, so there is one for each precision.
const numberFormats = new Map()

export function formatNumber(value, fractionDigits = 0) {
  if (!numberFormats.has(fractionDigits)) {
    const options = { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits }
    numberFormats.set(fractionDigits, new Intl.NumberFormat('en', options))
  }
  // A small negative value would otherwise read "-0".
  const roundsToZero = Number(value.toFixed(fractionDigits)) === 0
  return numberFormats.get(fractionDigits).format(roundsToZero ? 0 : value)
}

export function formatDate(date) {
  return format(date, 'd MMM yyyy')
}

export function formatTime(date, uses24HourClock) {
  return format(date, uses24HourClock ? 'HH:mm' : 'h:mm a')
}
