import { ToggleControl, useObservable } from '../controls'

export const order = 40
export const title = 'Phone'

function downloadFile({ path, content, mimeType }) {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }))
  link.download = path.split('/').at(-1)
  link.click()
  URL.revokeObjectURL(link.href)
}

function Notification({ backgroundService }) {
  const notification = useObservable(backgroundService.controls.notification)
  if (!notification) return null
  return (
    <p>
      Notification: {notification.body}
      <br />
      {notification.actions.map(({ id, label }) => (
        <button key={id} onClick={() => backgroundService.controls.pressAction(id)}>
          {label}
        </button>
      ))}
    </p>
  )
}

export function Section({ device, relaunch }) {
  const sharedFile = useObservable(device.share.controls.sharedFiles).at(-1)
  const settingsPage = useObservable(device.system.controls.openedSettings).at(-1)

  async function reinstallApp() {
    await device.controls.disk.deleteSnapshot()
    relaunch()
  }

  return (
    <>
      <ToggleControl label="Offline" onChange={isOn => device.network.controls.setOnline(!isOn)} />
      <ToggleControl
        label="App in background"
        onChange={isOn => device.appState.controls.setForeground(!isOn)}
      />
      <ToggleControl label="Disk full" onChange={device.controls.setDiskFull} />
      <div>
        <button onClick={() => device.system.controls.pressBackButton()}>
          Android Back (on the HUD)
        </button>
        <button onClick={relaunch}>Kill and relaunch</button>
        <button onClick={reinstallApp}>Reinstall</button>
      </div>
      <Notification backgroundService={device.backgroundService} />
      {settingsPage && <p>The app opened the {settingsPage} settings of the system.</p>}
      {sharedFile && (
        <p>
          Share sheet: <button onClick={() => downloadFile(sharedFile)}>{sharedFile.path}</button>
        </p>
      )}
    </>
  )
}
