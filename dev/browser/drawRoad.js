const SPEED_MPS = 22
const CAMERA_HEIGHT_M = 1.3
const VIEW_DISTANCE_M = 240
const DASH_SPACING_M = 12
const LAMP_SPACING_M = 40
const NEAR_PLANE_M = 1.5

/** Draws the view through the windscreen at dusk, `timeS` into the drive. */
export function drawRoad(context, timeS) {
  const { width, height } = context.canvas
  const horizonY = height * 0.54
  const travelledM = timeS * SPEED_MPS
  const curvature = Math.sin(timeS / 7) / 2600

  /** Projects a point `sideM` right of the camera, `heightM` above the road and `depthM` ahead. */
  function projectPoint(sideM, heightM, depthM) {
    const scale = (width * 0.62) / Math.max(NEAR_PLANE_M, depthM)
    const x = width / 2 + (sideM + curvature * depthM ** 2) * scale
    return [x, horizonY + (CAMERA_HEIGHT_M - heightM) * scale]
  }

  function fillPolygon(color, points) {
    context.fillStyle = color
    context.beginPath()
    points.forEach(([x, y]) => context.lineTo(x, y))
    context.fill()
  }

  function fillRoadStrip(color, leftM, rightM, depthsM) {
    const leftEdge = depthsM.map(depthM => projectPoint(leftM, 0, depthM))
    const rightEdge = depthsM.map(depthM => projectPoint(rightM, 0, depthM))
    fillPolygon(color, [...leftEdge, ...rightEdge.reverse()])
  }

  function fillUprightRectangle(color, [leftM, rightM], [bottomM, topM], depthM) {
    const [left, top] = projectPoint(leftM, topM, depthM)
    const [right, bottom] = projectPoint(rightM, bottomM, depthM)
    context.fillStyle = color
    context.fillRect(left, top, right - left, bottom - top)
  }

  function listRepeatingDepthsM(spacingM) {
    const length = VIEW_DISTANCE_M / spacingM
    return Array.from({ length }, (_, index) => index * spacingM - (travelledM % spacingM))
  }

  function drawLandscape() {
    const sky = context.createLinearGradient(0, 0, 0, horizonY)
    sky.addColorStop(0, '#10233f')
    sky.addColorStop(0.6, '#45577f')
    sky.addColorStop(1, '#e9a06c')
    context.fillStyle = sky
    context.fillRect(0, 0, width, height)
    const ridge = Array.from({ length: 41 }, (_, index) => [
      (width * index) / 40,
      horizonY - height * (0.05 + 0.03 * Math.sin(index / 4.4) + 0.01 * Math.sin(index / 1.3))
    ])
    fillPolygon('#131f26', [...ridge, [width, height], [0, height]])
  }

  function drawCarriageway() {
    const depthsM = [NEAR_PLANE_M, 4, 8, 16, 32, 64, 128, VIEW_DISTANCE_M]
    fillRoadStrip('#2c333d', -6, 2.6, depthsM)
    fillRoadStrip('#c9d0d6', -5.5, -5.35, depthsM)
    fillRoadStrip('#c9d0d6', 1.85, 2, depthsM)
    for (const depthM of listRepeatingDepthsM(DASH_SPACING_M)) {
      fillRoadStrip('#e6eaee', -1.85, -1.7, [depthM, depthM + 4])
    }
  }

  function drawLamps() {
    const depthsM = listRepeatingDepthsM(LAMP_SPACING_M).filter(depthM => depthM > NEAR_PLANE_M)
    for (const depthM of depthsM) {
      fillUprightRectangle('#0b1117', [4, 4.16], [0, 7], depthM)
      fillUprightRectangle('#0b1117', [2.6, 4.16], [7, 7.14], depthM)
      fillUprightRectangle('#ffe2a8', [2.6, 3.4], [6.82, 7], depthM)
    }
  }

  function drawCarAhead() {
    const depthM = 17 + 4 * Math.sin(timeS / 5)
    fillUprightRectangle('#080b0f', [-0.85, 0.85], [0, 0.3], depthM)
    fillUprightRectangle('#56616e', [-0.9, 0.9], [0.25, 0.98], depthM)
    fillUprightRectangle('#56616e', [-0.72, 0.72], [0.95, 1.48], depthM)
    fillUprightRectangle('#121a24', [-0.63, 0.63], [1.02, 1.4], depthM)
    fillUprightRectangle('#ff4438', [-0.86, -0.5], [0.72, 0.88], depthM)
    fillUprightRectangle('#ff4438', [0.5, 0.86], [0.72, 0.88], depthM)
  }

  drawLandscape()
  drawCarriageway()
  drawLamps()
  drawCarAhead()
}
