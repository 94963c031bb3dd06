// Fake of react-native-share.
import { fileURLToPath } from 'node:url'

export const shareFake = {
  reset() {
    Object.assign(shareFake, { requests: [], outcome: 'shared' })
  }
}
shareFake.reset()

export default {
  async open({ failOnCancel = true, ...options }) {
    if (shareFake.outcome === 'failed') throw new Error('Something went wrong')
    if (shareFake.outcome === 'cancelled' && failOnCancel) throw new Error('User did not share')
    shareFake.requests.push({ ...options, path: fileURLToPath(options.url) })
    return { success: shareFake.outcome === 'shared' }
  }
}
