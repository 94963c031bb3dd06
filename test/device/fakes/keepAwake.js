// Fake of @sayem314/react-native-keep-awake, which does not count activations.
export const keepAwakeFake = { isActive: false }

export function activateKeepAwake() {
  keepAwakeFake.isActive = true
}

export function deactivateKeepAwake() {
  keepAwakeFake.isActive = false
}
