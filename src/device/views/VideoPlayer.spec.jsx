import { fireEvent, render, screen } from '@testing-library/react-native'

import { VideoPlayer } from './VideoPlayer'

jest.mock('react-native-video', () => require('../../../test/device/fakes/video'))

describe('VideoPlayer', () => {
  it('plays the path as a file URL that iOS can parse', () => {
    render(<VideoPlayer path="/My App/clips/a.mov" />)
    expect(screen.root.props.source).toEqual({ uri: 'file:///My%20App/clips/a.mov' })
  })

  it('leaves the audio of other apps playing', () => {
    render(<VideoPlayer path="/clips/a.mov" />)
    expect(screen.root.props).toMatchObject({
      muted: true,
      disableFocus: true,
      mixWithOthers: 'mix'
    })
  })

  it('reports a playback error', () => {
    const onError = jest.fn()
    render(<VideoPlayer path="/clips/a.mov" onError={onError} />)
    fireEvent(screen.root, 'error', { error: { code: -11829 } })
    expect(onError).toHaveBeenCalledTimes(1)
  })
})
