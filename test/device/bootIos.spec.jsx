import { declarePhoneAppTests } from './contracts/phoneApp'

describe('index.js on ios', () => {
  declarePhoneAppTests('ios')
})
