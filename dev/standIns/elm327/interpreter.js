import { normaliseCommand } from '../../../src/core/obd/protocol/requests'
import { BUSES } from './buses'
import { runRequest } from './runRequest'

const RESET_MS = 900
const AT_COMMAND_MS = 2
const FAILED_SEARCH_MS = 5000
const DEFAULT_SETTINGS = { hasEcho: true, hasLineFeeds: true, hasHeaders: false, hasSpaces: true }
const SETTING_BY_LETTER = { E: 'hasEcho', L: 'hasLineFeeds', H: 'hasHeaders', S: 'hasSpaces' }

function createTextReply(text, timeMs = AT_COMMAND_MS) {
  return [{ timeMs, text: `${text}\r\r>` }]
}

/**
 * The command interpreter of an ELM327. Returns `interpret(line, environment)`, which gives the
 * output for one command line as `{ timeMs, text }` parts, timed from its arrival.
 */
export function createInterpreter() {
  let settings = { ...DEFAULT_SETTINGS }
  let foundProtocol = null

  function runAtCommand(command, { fault }) {
    const [, letter, digit] = /^AT([ELHS])([01])$/.exec(command) ?? []
    if (letter) {
      settings[SETTING_BY_LETTER[letter]] = digit === '1'
      return createTextReply('OK')
    }
    switch (command) {
      case 'ATZ':
        settings = { ...DEFAULT_SETTINGS }
        foundProtocol = null
        return createTextReply(`\r\r${fault.version}`, RESET_MS)
      case 'ATI':
        return createTextReply(fault.version)
      case 'ATSP0':
        foundProtocol = null
        return createTextReply('OK')
      case 'ATDPN':
        return createTextReply(`A${BUSES[foundProtocol]?.protocolNumber ?? 0}`)
      default:
        return createTextReply('?')
    }
  }

  function runObdCommand(command, environment) {
    const { car, isIgnitionOn } = environment
    const options = { ...environment, hasHeaders: settings.hasHeaders }
    if (foundProtocol !== null) {
      const isReachable = isIgnitionOn && foundProtocol === car.protocol
      return runRequest(
        command,
        isReachable ? options : { ...options, car: { ...car, modules: [] } }
      )
    }

    const searching = { timeMs: AT_COMMAND_MS, text: 'SEARCHING...\r' }
    if (!isIgnitionOn) return [searching, ...createTextReply('UNABLE TO CONNECT', FAILED_SEARCH_MS)]
    foundProtocol = car.protocol
    const { searchMs } = BUSES[foundProtocol]
    const parts = runRequest(command, options)
    return [searching, ...parts.map(({ timeMs, text }) => ({ timeMs: searchMs + timeMs, text }))]
  }

  function runCommand(command, environment) {
    const { refusedCommands, ignoredCommands, refusesReplyCount } = environment.fault
    if (refusedCommands.includes(command)) return createTextReply('?')
    if (ignoredCommands.includes(command)) return createTextReply('OK')
    if (!/^[0-9A-F]{2,}$/.test(command)) return runAtCommand(command, environment)
    if (refusesReplyCount && command.length % 2 === 1) return createTextReply('?')
    return runObdCommand(command, environment)
  }

  function applySettings(text, fault) {
    const omitsSpaces = fault.omitsSpaces || !settings.hasSpaces
    const spacedText = omitsSpaces ? text.replace(/\b([0-9A-F]{1,3}:?) /g, '$1') : text
    return settings.hasLineFeeds ? spacedText.replaceAll('\r', '\r\n') : spacedText
  }

  return function interpret(line, environment) {
    const echo = settings.hasEcho ? [{ timeMs: 0, text: `${line}\r` }] : []
    const parts = runCommand(normaliseCommand(line), environment)
    return [
      ...echo,
      ...parts.map(({ timeMs, text }) => ({ timeMs, text: applySettings(text, environment.fault) }))
    ]
  }
}
