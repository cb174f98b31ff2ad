// Writes client/assets/tones. Run it with: npx tsx dev/generateTones.ts
import { writeFileSync } from "node:fs";
import path from "node:path";
import type { Tone } from "@kickwatt/client/src/ports/TonePlayer";

const OUTPUT_DIRECTORY = path.join(__dirname, "../client/assets/tones");
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 0.9 * 2 ** 15;
/** Without a fade, a note starts and ends with a click. */
const FADE_SECONDS = { in: 0.006, out: 0.05 };
/** A Bluetooth headset drops the first samples, and music needs this long to get quieter. */
const LEADING_SILENCE = { frequencyHz: 0, seconds: 0.15 };

type Note = typeof LEADING_SILENCE;

function createNotes(seconds: number, frequenciesHz: number[]): Note[] {
  return frequenciesHz.map((frequencyHz) => ({ frequencyHz, seconds }));
}

/** Pause falls and resume rises. All notes lie above most wind and traffic noise. */
const TONE_NOTES: Record<Tone, Note[]> = {
  pause: createNotes(0.18, [1175, 784]),
  resume: createNotes(0.18, [784, 1175]),
  split: [...createNotes(0.11, [1047, 1319, 1568]), ...createNotes(0.26, [2093])],
  alert: createNotes(0.1, [1976, 0, 1976, 0, 1976]),
};

function synthesizeNote({ frequencyHz, seconds }: Note): number[] {
  return Array.from({ length: Math.round(seconds * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeSeconds = index / SAMPLE_RATE_HZ;
    const gain = Math.min(1, timeSeconds / FADE_SECONDS.in, (seconds - timeSeconds) / FADE_SECONDS.out);
    return Math.round(PEAK_AMPLITUDE * gain * Math.sin(2 * Math.PI * frequencyHz * timeSeconds));
  });
}

/** Mono, 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const file = Buffer.alloc(WAV_HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);
  file.write("RIFF", 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write("WAVEfmt ", 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  file.write("data", 36);
  file.writeUInt32LE(file.length - WAV_HEADER_BYTES, 40);
  samples.forEach((sample, index) => file.writeInt16LE(sample, WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE));
  return file;
}

for (const [tone, notes] of Object.entries(TONE_NOTES)) {
  const samples = [LEADING_SILENCE, ...notes].flatMap(synthesizeNote);
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${tone}.wav`), encodeWav(samples));
}
