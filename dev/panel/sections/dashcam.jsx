import { ToggleControl } from '../controls'

export const order = 30
export const title = 'Dashcam'

const LOW_FREE_BYTES = 300e6

export function Section({ device }) {
  const camera = device.camera.controls
  const files = device.files.controls
  const motion = device.motion.controls

  return (
    <>
      <div>
        <button onClick={() => motion.emitSample(3)}>Impact (3 g)</button>
        <button onClick={() => motion.emitSample(1.7)}>Pothole (1.7 g)</button>
      </div>
      <ToggleControl
        label="Low space (300 MB free)"
        onChange={isOn => (isOn ? files.setFreeBytes(LOW_FREE_BYTES) : files.resetFreeBytes())}
      />
      <ToggleControl label="Camera taken by another app" onChange={camera.setTaken} />
      <ToggleControl
        label="Camera permission denied"
        onChange={isOn => camera.setPermission(isOn ? 'denied' : 'granted')}
      />
      <ToggleControl
        label="No background recording (iOS)"
        onChange={isOn => camera.setCanRecordInBackground(!isOn)}
      />
    </>
  )
}
