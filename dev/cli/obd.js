import { runObdCommand } from './obd/runObdCommand'

runObdCommand(process.argv.slice(2)).then(
  ({ output, exitCode }) => {
    console.log(output)
    process.exitCode = exitCode
  },
  error => {
    // An error without a code is a defect, which needs its stack trace.
    console.error(`obd: ${error.code ? error.message : error.stack}`)
    process.exitCode = 1
  }
)
