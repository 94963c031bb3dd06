import { sendAdapterCommand } from './initialiseAdapter'

/**
 * Switches the adapter between two ways of printing the same frames; both decode alike.
 *
 * A lost notification can join two lines into one that is well formed and holds a code that no
 * module sent, and the same loss in a repeated reply gives the same code. In the other layout the
 * notifications end at other bytes, so a code that is read in both is real.
 */
export function createTextLayout(transport) {
  let isCompact = false
  return {
    isCompact: () => isCompact,

    async setCompact(shouldBeCompact) {
      if (shouldBeCompact === isCompact) return
      isCompact = shouldBeCompact
      // With neither spaces nor a line feed, a CAN frame is exactly one notification long.
      const settings = isCompact ? ['ATS0', 'ATL1'] : ['ATS1', 'ATL0']
      for (const setting of settings) await sendAdapterCommand(transport, setting)
    }
  }
}
