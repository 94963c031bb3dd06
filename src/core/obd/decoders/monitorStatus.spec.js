import { combineMonitorStatuses, decodeMonitorStatus } from './monitorStatus'

describe('decodeMonitorStatus', () => {
  it('separates the lamp from the count', () => {
    expect(decodeMonitorStatus([0x83, 0, 0, 0])).toMatchObject({
      isLampOn: true,
      storedCodeCount: 3
    })
  })

  it('lists the supported monitors of a petrol engine', () => {
    expect(decodeMonitorStatus([0, 0x23, 0x05, 0x04]).monitors).toEqual([
      { key: 'misfire', isComplete: true },
      { key: 'fuelSystem', isComplete: false },
      { key: 'catalyst', isComplete: true },
      { key: 'evaporativeSystem', isComplete: false }
    ])
  })

  it('reads the same bits differently for a diesel engine, and skips reserved ones', () => {
    expect(decodeMonitorStatus([0, 0x08, 0x45, 0x40]).monitors).toEqual([
      { key: 'nmhcCatalyst', isComplete: true },
      { key: 'particulateFilter', isComplete: false }
    ])
  })

  it('ignores the "incomplete" bit of an unsupported monitor', () => {
    expect(decodeMonitorStatus([0, 0x70, 0x00, 0xff]).monitors).toEqual([])
  })
})

describe('combineMonitorStatuses', () => {
  const combineData = (...dataList) => combineMonitorStatuses(dataList.map(decodeMonitorStatus))

  it('calls a monitor incomplete if any module does', () => {
    const { monitors } = combineData([0, 0x44, 0, 0], [0, 0x04, 0, 0])
    expect(monitors).toEqual([{ key: 'components', isComplete: false }])
  })

  it('reports a diesel engine even if the transmission answers first', () => {
    expect(combineData([0, 0x04, 0, 0], [0, 0x0c, 0, 0]).engineType).toBe('diesel')
  })
})
