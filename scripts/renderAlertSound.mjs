// Synthesises the trip offer alert as a 16-bit mono WAV file, which both platforms play.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

const OUTPUT_PATH = path.resolve(import.meta.dirname, '../assets/native/trip_offer.wav');
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 32_000;
const FADE_DURATION_SEC = 0.012;

// A rising arpeggio, twice. Phone speakers are loudest between 1 and 4 kHz.
const PHRASE = [
  { frequencyHz: 1175, durationSec: 0.13 },
  { frequencyHz: 1480, durationSec: 0.13 },
  { frequencyHz: 1760, durationSec: 0.24 },
  { frequencyHz: 0, durationSec: 0.06 },
  { frequencyHz: 1480, durationSec: 0.13 },
  { frequencyHz: 1760, durationSec: 0.13 },
  { frequencyHz: 2349, durationSec: 0.38 },
  { frequencyHz: 0, durationSec: 0.3 },
];
// Android loops the file, but iOS plays it once.
const PHRASE_COUNT = 3;

function synthesizeNote({ frequencyHz, durationSec }) {
  return Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_value, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const phase = 2 * Math.PI * frequencyHz * timeSec;
    const gain = Math.min(1, Math.min(timeSec, durationSec - timeSec) / FADE_DURATION_SEC);
    // The third harmonic flattens the peaks, which raises the loudness at the same amplitude.
    return Math.round(PEAK_AMPLITUDE * gain * (Math.sin(phase) + Math.sin(3 * phase) / 3));
  });
}

function encodeWav(samples) {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => data.writeInt16LE(sample, index * BYTES_PER_SAMPLE));

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

const notes = Array.from({ length: PHRASE_COUNT }, () => PHRASE).flat();
await writeFile(OUTPUT_PATH, encodeWav(notes.flatMap(synthesizeNote)));
