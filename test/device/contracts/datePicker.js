import { describeInEachTimeZone } from '../../support/timeZones'

/** Declares the contract's tests. `renderPicker(props)` is async; `controls` act as the user. */
export function declareDatePickerContract({ renderPicker, controls }) {
  async function showPicker(props) {
    const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() }
    await renderPicker({
      isVisible: true,
      date: '2026-09-10',
      maximumDate: '2026-09-20',
      ...handlers,
      ...props
    })
    return handlers
  }

  it('shows nothing unless isVisible', async () => {
    await showPicker({ isVisible: false })
    expect(controls.getSelectedDay()).toBeNull()
  })

  it('calls only onCancel when cancelled', async () => {
    const { onConfirm, onCancel } = await showPicker()
    controls.pressCancel()
    expect(onCancel).toHaveBeenCalledTimes(1)
    expect(onConfirm).not.toHaveBeenCalled()
  })

  describeInEachTimeZone('days', () => {
    it('opens on date', async () => {
      await showPicker()
      expect(controls.getSelectedDay()).toBe('2026-09-10')
    })

    it('confirms the picked day', async () => {
      const { onConfirm } = await showPicker()
      controls.pickDay('2026-09-06')
      expect(onConfirm.mock.calls).toEqual([['2026-09-06']])
    })

    it('allows maximumDate and no later day', async () => {
      await showPicker()
      expect(['2026-09-20', '2026-09-21'].map(controls.canPickDay)).toEqual([true, false])
    })
  })
}
