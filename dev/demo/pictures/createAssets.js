import { createAsset } from '../../testing/createAssets.js'

const SAMPLE_RATE = 8000
const NOTE_DURATION_SEC = 0.5

/** Returns the text of an SVG as a photo that was picked on the device of `library`. */
export function createDrawingAsset (library, svg) {
  return createAsset(library, svg, { kind: 'photo', mimeType: 'image/svg+xml' })
}

/** Returns a WAV recording of piano-like notes, given in semitones above A4. */
export function createMelodyAsset (library, semitones) {
  const noteSampleCount = SAMPLE_RATE * NOTE_DURATION_SEC
  const samples = Buffer.from(semitones.flatMap((semitone) => Array.from({ length: noteSampleCount }, (_, index) =>
    128 + 90 * Math.exp(-4 * index / noteSampleCount) * Math.sin(2 * Math.PI * 440 * 2 ** (semitone / 12) * index / SAMPLE_RATE))))
  const encodeIntegers = (...values) => Buffer.from(Uint32Array.from(values).buffer)
  // The format chunk says PCM, one channel, and one byte a sample.
  const wav = Buffer.concat([
    Buffer.from('RIFF'), encodeIntegers(36 + samples.length), Buffer.from('WAVEfmt '), encodeIntegers(16, 0x10001, SAMPLE_RATE, SAMPLE_RATE, 0x80001),
    Buffer.from('data'), encodeIntegers(samples.length), samples
  ])
  return createAsset(library, wav, { kind: 'audio', mimeType: 'audio/wav', durationSec: semitones.length * NOTE_DURATION_SEC })
}
