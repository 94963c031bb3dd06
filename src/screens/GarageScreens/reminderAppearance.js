export const STATUS_APPEARANCE = {
  ok: { icon: 'check-circle-outline', tone: 'muted' },
  dueSoon: { icon: 'clock-outline', tone: 'warning' },
  due: { icon: 'alert', tone: 'warning' },
  overdue: { icon: 'alert-octagon', tone: 'danger' }
}

export const TYPE_ICONS = {
  oil: 'oil',
  tires: 'tire',
  brakes: 'car-brake-alert',
  inspection: 'clipboard-check-outline',
  other: 'wrench-outline'
}
