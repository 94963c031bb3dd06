import { useState } from 'react'

import { convertSpeed, convertSpeedToMps } from '../../../src/tools/units'
import { parseRecording } from '../../drives/parseRecording'
import { RangeControl, SelectControl, ToggleControl, useObservable } from '../controls'

export const order = 10
export const title = 'GPS'

const CLOCK_RATE_OPTIONS = ['1', '5', '20', '100'].map(value => ({ value, label: `${value}×` }))

const ACCESS_OPTIONS = [
  { value: 'granted', label: 'Granted' },
  { value: 'approximate', label: 'Approximate only' },
  { value: 'denied', label: 'Denied' },
  { value: 'off', label: 'Location off' }
]

function DriveControls({ gps }) {
  const { speedMps, courseDeg } = useObservable(gps.motion)
  const [status, setStatus] = useState('The built-in drive plays when the HUD starts.')

  function setSpeedKmh(speedKmh) {
    gps.setSpeedMps(convertSpeedToMps(speedKmh, 'kmh'))
    setStatus('Driving at a steady speed.')
  }

  function setCourseDeg(newCourseDeg) {
    gps.setCourseDeg(newCourseDeg)
    setStatus('Driving at a steady speed.')
  }

  function playBuiltInDrive() {
    gps.playBuiltInDrive()
    setStatus('Playing the built-in drive.')
  }

  async function playRecording({ target: input }) {
    const [file] = input.files
    if (!file) return
    try {
      const fixes = parseRecording(await file.text())
      gps.playDrive(fixes)
      setStatus(`Playing ${file.name} (${fixes.length} fixes).`)
    } catch (error) {
      setStatus(`${file.name}: ${error.message}`)
    }
    // Picking the same file again must fire another change event.
    input.value = ''
  }

  return (
    <>
      <RangeControl
        label="Speed"
        unit="km/h"
        min={0}
        max={260}
        value={Math.round(convertSpeed(speedMps, 'kmh'))}
        onChange={setSpeedKmh}
      />
      <RangeControl
        label="Heading"
        unit="°"
        min={0}
        max={359}
        value={Math.round(courseDeg) % 360}
        onChange={setCourseDeg}
      />
      <div>
        <button onClick={playBuiltInDrive}>Play the built-in drive</button>
      </div>
      <label>
        Play a CSV
        <input type="file" accept=".csv,text/csv" onChange={playRecording} />
      </label>
      <p role="status">{status}</p>
    </>
  )
}

function CompassControls({ compass }) {
  const headingDeg = useObservable(compass.heading)
  return (
    <>
      <ToggleControl
        label="Has a compass"
        onChange={isOn => compass.setHeadingDeg(isOn ? 0 : null)}
      />
      {headingDeg !== null && (
        <RangeControl
          label="Compass"
          unit="°"
          min={0}
          max={359}
          value={headingDeg}
          onChange={compass.setHeadingDeg}
        />
      )}
    </>
  )
}

export function Section({ device }) {
  const gps = device.location.controls
  const access = useObservable(gps.access)
  const toneCount = useObservable(device.tone.controls.playCount)

  return (
    <>
      <DriveControls gps={gps} />
      <SelectControl
        label="Fast-forward"
        options={CLOCK_RATE_OPTIONS}
        onChange={rate => device.clock.controls.setRate(Number(rate))}
      />
      <ToggleControl label="Cut GPS" onChange={gps.setSignalCut} />
      <SelectControl
        label="Location access"
        options={ACCESS_OPTIONS}
        value={access}
        onChange={gps.setAccess}
      />
      <CompassControls compass={device.compass.controls} />
      <p>Alert tones played: {toneCount}</p>
    </>
  )
}
