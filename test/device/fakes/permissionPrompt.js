// Fake of the Android activity's one permission prompt, which every library shares.
let state

/** Resolves when the user has answered. */
export function showPermissionPrompt() {
  return new Promise(resolve => {
    if (state.isOpen) {
      // Android cancels the second request, whose listener has already replaced that of the first.
      state.resultListener = null
    } else if (state.keepsNextPromptOpen) {
      state = { isOpen: true, keepsNextPromptOpen: false, resultListener: resolve }
    } else {
      resolve()
    }
  })
}

export const permissionPromptFake = {
  /** Also drops an open prompt and its result, as destroying the activity does. */
  reset() {
    state = { isOpen: false, keepsNextPromptOpen: false, resultListener: null }
  },
  keepNextPromptOpen() {
    state.keepsNextPromptOpen = true
  },
  answerPrompt() {
    state.resultListener?.()
    permissionPromptFake.reset()
  }
}

permissionPromptFake.reset()
