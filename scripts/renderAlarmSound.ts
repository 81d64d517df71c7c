const SAMPLE_RATE_HZ = 22_050;
const SAMPLES_PER_TONE = SAMPLE_RATE_HZ / 5;
/** Alternating tones near the ear's most sensitive range, which carry over an engine. */
const TONES_HZ = [2400, 1800, 2400, 1800, 0, 2400, 1800, 2400, 1800];
const HEADER_BYTES = 44;

/** Returns the off-route alarm as a 16-bit mono PCM WAV file. */
export function renderAlarmSound(): Buffer {
  const sampleCount = SAMPLES_PER_TONE * TONES_HZ.length;
  const file = Buffer.alloc(HEADER_BYTES + sampleCount * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // format chunk size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // channels
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // bytes per second
  file.writeUInt16LE(2, 32); // bytes per frame
  file.writeUInt16LE(16, 34); // bits per sample
  file.write('data', 36);
  file.writeUInt32LE(sampleCount * 2, 40);

  for (let index = 0; index < sampleCount; index += 1) {
    const frequencyHz = TONES_HZ[Math.floor(index / SAMPLES_PER_TONE)] ?? 0;
    file.writeInt16LE(
      Math.round(30_000 * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ)),
      HEADER_BYTES + index * 2,
    );
  }
  return file;
}
