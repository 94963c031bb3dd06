import simplify from 'simplify-js'

import { projectToPlane } from '../../tools/geo'
import { isSamePosition } from './fix'

const MAX_SETTLED_POINT_COUNT = 185
const SIMPLIFIED_POINT_COUNT = 150
const INITIAL_TOLERANCE_M = 0.5
const TOLERANCE_GROWTH = 1.25

const getPosition = ({ lat, lon }) => ({ lat, lon })

/** The whole route so far in about 200 positions at most, at a cost that does not grow with it. */
export function createLiveRoute() {
  let settledPositions = []
  let positions = []
  let toleranceM = INITIAL_TOLERANCE_M

  function simplifySettledPositions() {
    const vertices = settledPositions.map(position => ({
      ...projectToPlane(settledPositions[0], position),
      position
    }))
    let simplified = simplify(vertices, toleranceM, true)
    while (simplified.length > SIMPLIFIED_POINT_COUNT) {
      toleranceM *= TOLERANCE_GROWTH
      simplified = simplify(vertices, toleranceM, true)
    }
    settledPositions = simplified.map(vertex => vertex.position)
  }

  return {
    /** Appends `settledPoints` for good and replaces the provisional end of the route. */
    update(settledPoints, provisionalPoints) {
      settledPositions.push(...settledPoints.map(getPosition))
      if (settledPositions.length > MAX_SETTLED_POINT_COUNT) simplifySettledPositions()

      const end = provisionalPoints.at(-1) ?? settledPositions.at(-1)
      if (!end || (positions.length > 0 && isSamePosition(positions.at(-1), end))) return
      positions = [...settledPositions, ...provisionalPoints.map(getPosition)]
    },

    /** Keeps its identity until the end of the route moves. */
    getPositions: () => positions
  }
}
