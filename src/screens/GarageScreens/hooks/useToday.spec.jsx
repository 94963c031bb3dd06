import { act, renderHook } from '@testing-library/react-native'

import { createNodeDevice } from '../../../../dev/standIns/nodeDevice'
import { DeviceContext } from '../../../ui'
import { useToday } from './useToday'

it('leaves no timer or listener after 100 mounts', async () => {
  const device = await createNodeDevice()
  const wrapper = ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>
  const initialListenerCount = device.appState.controls.getListenerCount()

  for (let index = 0; index < 100; index++) {
    const { unmount } = renderHook(useToday, { wrapper })
    await act(() => device.clock.controls.advance(90000))
    unmount()
  }

  expect(device.clock.controls.getTimerCount()).toBe(0)
  expect(device.appState.controls.getListenerCount()).toBe(initialListenerCount)
})
