/** Keeps the screen on while at least one owner (the HUD, the dashcam) needs it. */
export function createKeepAwake(screen) {
  const owners = new Set()
  return {
    acquire(owner) {
      owners.add(owner)
      screen.setKeepAwake(true)
    },
    release(owner) {
      owners.delete(owner)
      screen.setKeepAwake(owners.size > 0)
    }
  }
}
