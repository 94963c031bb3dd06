const NO_FAULTS = {
  /** Commands that are answered with `?`. */
  refusedCommands: [],
  /** Commands that are answered with OK and have no effect. */
  ignoredCommands: [],
  /** The most PIDs of a request that are answered; the rest are dropped. */
  maxPidsPerRequest: 6,
  /** Answers `?` to a request that ends in a reply count, such as 010C1. */
  refusesReplyCount: false,
  /** Prints the padding of single CAN frames. */
  printsPadding: false,
  /** Prints no spaces between bytes. */
  omitsSpaces: false,
  /** Sends nothing until the prompt, so that notifications are cut regardless of line ends. */
  buffersOutput: false,
  /** The notification at this index is lost from every reply, unless it is the last. */
  lostChunkIndex: null,
  /** The probability that a Bluetooth notification is lost. */
  chunkLossRate: 0,
  /** The probability that a frame is lost before it is printed. */
  frameLossRate: 0,
  /** Seeds the two kinds of loss. */
  seed: 1,
  /** Answers nothing at all. */
  isSilent: false,
  /** Every module answers 04 with 7F 04 22. */
  refusesToClear: false,
  version: 'ELM327 v1.5'
}

const NAMED_FAULTS = {
  none: {},
  clone: {
    refusedCommands: ['ATH1', 'ATDPN'],
    ignoredCommands: ['ATE0'],
    maxPidsPerRequest: 1,
    refusesReplyCount: true,
    printsPadding: true,
    version: 'ELM327 v2.1'
  },
  lossy: { chunkLossRate: 0.04, frameLossRate: 0.1 },
  silent: { isSilent: true },
  refusesToClear: { refusesToClear: true }
}

export const ADAPTER_FAULT_NAMES = Object.keys(NAMED_FAULTS)

/** `fault` is one of ADAPTER_FAULT_NAMES, or an object with some of the keys of NO_FAULTS. */
export function resolveAdapterFault(fault) {
  if (typeof fault !== 'string') return { ...NO_FAULTS, ...fault }
  if (!ADAPTER_FAULT_NAMES.includes(fault)) {
    throw new Error(`fault "${fault}" is not one of ${ADAPTER_FAULT_NAMES.join(', ')}`)
  }
  return { ...NO_FAULTS, ...NAMED_FAULTS[fault] }
}
