import { createEmitter } from '../../src/tools/emitter'
import { convertToRadians } from '../../src/tools/geo'
import { createObservable } from './observable'

const SAMPLE_INTERVAL_MS = 200

/** The car's up and right directions in device axes, for a phone that stands facing the driver. */
const CAR_AXES = {
  portrait: { up: [0, 1, 0], right: [1, 0, 0] },
  landscapeTopLeft: { up: [1, 0, 0], right: [0, -1, 0] },
  landscapeTopRight: { up: [-1, 0, 0], right: [0, 1, 0] }
}

function createAttitude(headingDeg, orientation) {
  const { up, right } = CAR_AXES[orientation]
  const heading = convertToRadians(headingDeg)
  const rightComponent = -Math.sin(heading)
  return { up, north: [rightComponent * right[0], rightComponent * right[1], -Math.cos(heading)] }
}

/** The compass of an upright phone. While its heading is null, the default, the phone has none. */
export function createCompassStandIn({ clock, screen }) {
  const attitudes = createEmitter()
  const heading = createObservable(null)
  let timerId = null

  function scheduleSample() {
    clock.clearTimeout(timerId)
    if (heading.getValue() === null || attitudes.getListenerCount() === 0) return
    timerId = clock.setTimeout(() => {
      scheduleSample()
      const { orientation } = screen.controls.state.getValue()
      attitudes.emit(createAttitude(heading.getValue(), orientation))
    }, SAMPLE_INTERVAL_MS)
  }

  heading.subscribe(scheduleSample)

  return {
    watch(onAttitude) {
      const unsubscribe = attitudes.subscribe(onAttitude)
      scheduleSample()
      return () => {
        unsubscribe()
        scheduleSample()
      }
    },

    controls: {
      heading,
      setHeadingDeg: heading.setValue,
      getListenerCount: attitudes.getListenerCount
    }
  }
}
