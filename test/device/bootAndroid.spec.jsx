import { declarePhoneAppTests } from './contracts/phoneApp'

describe('index.js on android', () => {
  declarePhoneAppTests('android')
})
