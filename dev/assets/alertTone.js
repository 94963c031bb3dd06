const SAMPLE_RATE_HZ = 22050
const BYTES_PER_SAMPLE = 2
const PEAK_AMPLITUDE = 0.9 * 32767
const DURATION_S = 0.8
const ATTACK_S = 0.008

// Two rising notes, pitched above road noise. The silence before them lets a Bluetooth link wake.
const NOTES = [
  { frequencyHz: 1175, startS: 0.15, durationS: 0.2 },
  { frequencyHz: 1568, startS: 0.35, durationS: 0.4 }
]

/** Returns the waveform at `timeS`, from -1 to 1. */
function getSample(timeS) {
  const note = NOTES.find(({ startS, durationS }) => timeS >= startS && timeS < startS + durationS)
  if (!note) return 0
  const elapsedS = timeS - note.startS
  const envelope = Math.min(1, elapsedS / ATTACK_S) * (1 - (elapsedS / note.durationS) ** 2)
  const phaseRad = 2 * Math.PI * note.frequencyHz * elapsedS
  return envelope * (0.85 * Math.sin(phaseRad) + 0.15 * Math.sin(2 * phaseRad))
}

/** The header of a mono 16-bit PCM WAV file. */
function createWavHeader(dataByteCount) {
  const header = Buffer.alloc(44)
  header.write('RIFF', 0)
  header.writeUInt32LE(36 + dataByteCount, 4)
  header.write('WAVEfmt ', 8)
  header.writeUInt32LE(16, 16) // Format chunk size
  header.writeUInt16LE(1, 20) // PCM
  header.writeUInt16LE(1, 22) // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24)
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28)
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32)
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34)
  header.write('data', 36)
  header.writeUInt32LE(dataByteCount, 40)
  return header
}

export function createAlertToneWav() {
  const sampleCount = Math.round(DURATION_S * SAMPLE_RATE_HZ)
  const data = Buffer.alloc(sampleCount * BYTES_PER_SAMPLE)
  for (let index = 0; index < sampleCount; index++) {
    const sample = Math.round(PEAK_AMPLITUDE * getSample(index / SAMPLE_RATE_HZ))
    data.writeInt16LE(sample, index * BYTES_PER_SAMPLE)
  }
  return Buffer.concat([createWavHeader(data.length), data])
}
