/** An error that callers branch on by `code`. The message is for developers, never for the UI. */
export class CodedError extends Error {
  constructor(code, message = code, options) {
    super(message, options)
    this.name = 'CodedError'
    this.code = code
  }
}
