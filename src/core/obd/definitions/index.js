export { parseTypedCode } from './codeFormat'
export { getCodeGuidance } from './codeGuidance'
export { describeCode } from './describeCode'
export { findMake, MAKE_NAMES } from './makes'
