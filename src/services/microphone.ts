import type { MeterSample } from '../domain/recording';

export type CaptureResult =
  | { status: 'completed'; uri: string; durationMs: number }
  /** The recorder wrote no audio. `durationMs` is how long it was open. */
  | { status: 'empty'; durationMs: number }
  | { status: 'interrupted' };

/** One use of the microphone. */
export interface Capture {
  /** Settles once the microphone is closed. */
  result: Promise<CaptureResult>;
  stop: () => void;
  /** Closes the microphone and discards the audio. The result is `interrupted`. */
  abort: () => void;
}

export interface CaptureOptions {
  maxDurationMs: number;
  onSample: (sample: MeterSample) => void;
}

export interface Microphone {
  isAvailable: () => Promise<boolean>;
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Rejects if the microphone is missing or busy. */
  startCapture: (options: CaptureOptions) => Promise<Capture>;
}
