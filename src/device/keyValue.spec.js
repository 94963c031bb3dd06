import { createStandInDevice } from '../../dev/standIns'
import { declareKeyValueContract } from '../../test/device/contracts/keyValue'
import { asyncStorageFake } from '../../test/device/fakes/asyncStorage'
import { createKeyValue } from './keyValue'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('../../test/device/fakes/asyncStorage')
)

describe('keyValue stand-in', () => {
  declareKeyValueContract(() => createStandInDevice({}).keyValue)
})

describe('keyValue adapter', () => {
  beforeEach(asyncStorageFake.reset)
  declareKeyValueContract(createKeyValue)
})
