import { render, screen } from '@testing-library/react-native'

import * as sdk from '../../../test/device/fakes/mapbox'
import { createTileMap } from './TileMap'

const TileMap = createTileMap(() => sdk)
const ROUTE = [
  [8.5, 47.3],
  [8.4, 47.5],
  [8.7, 47.4]
]

const getProps = type => screen.UNSAFE_getByType(type).props

describe('TileMap', () => {
  it('fits the camera to the route', () => {
    render(<TileMap coordinates={ROUTE} />)
    expect(getProps('Camera').bounds).toEqual({ sw: [8.4, 47.3], ne: [8.7, 47.5] })
  })

  it('keeps the bounds narrow across the date line', () => {
    render(
      <TileMap
        coordinates={[
          [179.9, -16.8],
          [180.1, -16.7]
        ]}
      />
    )
    expect(getProps('Camera').bounds).toEqual({ sw: [179.9, -16.8], ne: [180.1, -16.7] })
  })

  it('draws the route and marks its start and end', () => {
    render(<TileMap coordinates={ROUTE} />)
    const shapes = screen.UNSAFE_getAllByType('ShapeSource').map(source => source.props.shape)
    expect(shapes.map(shape => shape.coordinates)).toEqual([ROUTE, ROUTE[0], ROUTE[2]])
  })

  it('is dark and ignores gestures', () => {
    render(<TileMap coordinates={ROUTE} />)
    expect(getProps('MapView')).toMatchObject({
      styleURL: sdk.StyleURL.Dark,
      pitchEnabled: false,
      rotateEnabled: false,
      scrollEnabled: false,
      zoomEnabled: false
    })
  })

  it.each([
    ['onReady', 'onDidFinishLoadingMap'],
    ['onError', 'onMapLoadingError']
  ])('calls %s on %s', (propName, eventName) => {
    const listener = jest.fn()
    render(<TileMap coordinates={ROUTE} {...{ [propName]: listener }} />)
    getProps('MapView')[eventName]()
    expect(listener).toHaveBeenCalledTimes(1)
  })
})
