/** The one camera session. Its mode is `closed`, `videoOnly` or `withPreview`. */
export function createCameraSession({ camera, files }) {
  let mode = 'closed'

  async function close() {
    mode = 'closed'
    await camera.close()
  }

  return {
    getMode: () => mode,
    close,

    /** A change of mode would end a recording, so close the open segment first. */
    async setMode(newMode) {
      if (newMode === mode) return
      if (newMode === 'closed') return close()
      // The camera would create a missing directory itself, without the backup exclusion.
      await files.ensureDirectory('clips')
      await camera.open({ hasPreview: newMode === 'withPreview' })
      mode = newMode
    }
  }
}
