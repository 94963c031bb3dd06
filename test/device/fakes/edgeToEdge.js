// Fake of react-native-edge-to-edge.
export const systemBarsFake = { isHidden: false }

export const SystemBars = {
  setHidden(isHidden) {
    systemBarsFake.isHidden = isHidden
  }
}
