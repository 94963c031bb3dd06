export const enterHudScreenMode =
  () =>
  (dispatch, getState, { device, services }) => {
    device.screen.lockLandscape()
    device.screen.setSystemBarsHidden(true)
    services.keepAwake.acquire('hud')
  }

export const leaveHudScreenMode =
  () =>
  (dispatch, getState, { device, services }) => {
    device.screen.lockPortrait()
    device.screen.setSystemBarsHidden(false)
    services.keepAwake.release('hud')
  }
