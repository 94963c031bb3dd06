export const LOCK_APPEARANCES = {
  impact: { icon: 'lock-alert', tone: 'warning' },
  manual: { icon: 'lock', tone: 'accent' }
}

/** By a clip's `state`, and `unplayable` for a complete clip that the player rejects. */
export const STATE_APPEARANCES = {
  recording: { icon: 'record-circle', tone: 'danger' },
  complete: { icon: 'play', tone: 'text' },
  damaged: { icon: 'alert-outline', tone: 'warning' },
  missing: { icon: 'file-question-outline', tone: 'warning' },
  unplayable: { icon: 'alert-outline', tone: 'warning' }
}
