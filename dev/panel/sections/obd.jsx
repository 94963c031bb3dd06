import { SelectControl, ToggleControl } from '../controls'

export const order = 20
export const title = 'OBD2 adapter'

const MOVING_SPEED_KMH = 50

// The first option of each list is the stand-in's initial state.
const CAR_OPTIONS = [
  { value: 'faulty', label: 'Two-module CAN, with faults' },
  { value: 'healthy', label: 'Healthy' },
  { value: 'kLine', label: 'K-line, with faults' },
  { value: 'diesel', label: 'Diesel, with faults' }
]
const FAULT_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'clone', label: 'Clone' },
  { value: 'lossy', label: 'Lossy' },
  { value: 'silent', label: 'Silent' },
  { value: 'refusesToClear', label: 'Refuses to clear' }
]

export function Section({ device }) {
  const { controls } = device.bluetooth

  function moveAdapterToCar(carName) {
    controls.dropLink()
    controls.setCar(carName)
  }

  return (
    <>
      <SelectControl label="Car" options={CAR_OPTIONS} onChange={moveAdapterToCar} />
      <SelectControl
        label="Adapter fault"
        options={FAULT_OPTIONS}
        onChange={controls.setAdapterFault}
      />
      <ToggleControl
        label="Car moving"
        onChange={isOn => controls.setVehicleSpeedKmh(isOn ? MOVING_SPEED_KMH : 0)}
      />
      <ToggleControl label="Ignition off" onChange={isOn => controls.setIgnitionOn(!isOn)} />
      <ToggleControl
        label="Adapter out of range"
        onChange={isOn => controls.setAdaptersInRange(!isOn)}
      />
      <ToggleControl label="Bluetooth off" onChange={isOn => controls.setBluetoothOn(!isOn)} />
      <ToggleControl
        label="Bluetooth permission denied"
        onChange={isOn => controls.setPermissionGranted(!isOn)}
      />
      <div>
        <button onClick={controls.dropLink}>Drop the link</button>
      </div>
    </>
  )
}
