const CAN_TIMING = { searchMs: 1200, responseMs: 25, frameMs: 4 }
const K_LINE_TIMING = { searchMs: 3500, responseMs: 60, frameMs: 40 }
const J1850_TIMING = { searchMs: 600, responseMs: 40, frameMs: 15 }

/**
 * By protocol: its ATDPN number, the duration of the protocol search, the time that a module takes
 * to start its answer, and the time that each frame occupies the bus.
 */
export const BUSES = {
  j1850pwm: { protocolNumber: 1, ...J1850_TIMING },
  j1850vpw: { protocolNumber: 2, ...J1850_TIMING },
  iso9141: { protocolNumber: 3, ...K_LINE_TIMING },
  kwp: { protocolNumber: 5, ...K_LINE_TIMING },
  can11: { protocolNumber: 6, ...CAN_TIMING },
  can29: { protocolNumber: 7, ...CAN_TIMING }
}
