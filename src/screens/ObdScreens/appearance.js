/** The tone and icon of each urgency, and of each verdict that is not an urgency. */
export const VERDICT_APPEARANCE = {
  stopNow: { tone: 'danger', icon: 'alert-octagon' },
  soon: { tone: 'warning', icon: 'alert' },
  unrated: { tone: 'text', icon: 'help-circle-outline' },
  nextService: { tone: 'text', icon: 'wrench-outline' },
  permanentOnly: { tone: 'text', icon: 'timer-sand' },
  incomplete: { tone: 'warning', icon: 'progress-alert' },
  noCodes: { tone: 'accent', icon: 'check-circle-outline' }
}

export const CLEAR_OUTCOME_APPEARANCE = {
  cleared: { tone: 'accent', icon: 'eraser' },
  partial: { tone: 'warning', icon: 'circle-half-full' },
  refused: { tone: 'warning', icon: 'cancel' },
  unknown: { tone: 'warning', icon: 'help-circle-outline' }
}

export const CHANGE_TONES = { new: 'warning', back: 'warning', unmarked: 'muted', gone: 'accent' }
