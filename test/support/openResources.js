/** Everything that the app currently holds on a stand-in device, for comparison with a baseline. */
export function countOpenResources(device) {
  const listenerCounts = Object.entries(device)
    .filter(([, part]) => part.controls?.getListenerCount)
    .map(([name, part]) => [name, part.controls.getListenerCount()])
  return {
    listeners: Object.fromEntries(listenerCounts),
    timers: device.clock.controls.getTimerCount(),
    bluetooth: device.bluetooth.controls.getOpenCounts(),
    isCameraOpen: device.camera.controls.state.getValue().isOpen,
    notification: device.backgroundService.controls.notification.getValue(),
    screen: device.screen.controls.state.getValue()
  }
}
