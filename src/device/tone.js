import Sound from 'react-native-sound'

const FILE_NAME = 'alert.wav'
// iOS never calls back if playback cannot start, as during a phone call.
const PLAYBACK_TIMEOUT_MS = 3000

/** A sound that failed to load ends its playback at once, so the error needs no handling. */
function loadSound() {
  return new Promise(resolve => {
    const sound = new Sound(FILE_NAME, Sound.MAIN_BUNDLE, () => resolve(sound))
  })
}

export function createTone({ clock }) {
  function playToEnd(sound) {
    return new Promise(resolve => {
      const timerId = clock.setTimeout(resolve, PLAYBACK_TIMEOUT_MS)
      sound.play(() => {
        clock.clearTimeout(timerId)
        resolve()
      })
    })
  }

  return {
    async playAlert() {
      // Playback ignores the silent switch, and `true` mixes with music. It is set for each tone
      // because the video player changes it.
      Sound.setCategory('Playback', true)
      const sound = await loadSound()
      await playToEnd(sound)
      // iOS replays an unreleased sound when the audio route changes.
      sound.release()
    }
  }
}
