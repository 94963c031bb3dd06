import { getModuleRole } from './moduleRole'

describe('getModuleRole', () => {
  it.each([
    ['7E8', 'engine'],
    ['11', 'engine'],
    ['7E9', 'transmission'],
    ['1A', 'transmission'],
    ['7EA', 'other'],
    ['40', 'other'],
    [null, 'unknown']
  ])('calls %s "%s"', (moduleId, expectedRole) => {
    expect(getModuleRole(moduleId)).toBe(expectedRole)
  })
})
