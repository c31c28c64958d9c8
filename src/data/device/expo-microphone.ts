import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { parseM4aDurationMs } from '../../domain/m4a-duration';
import type { Capture, CaptureOptions, CaptureResult, Microphone } from '../../services/microphone';
import { applyAudioMode } from './audio-mode';

const POLL_INTERVAL_MS = 50;
/** A recorder that stops by itself this close to the limit has reached it. */
const LIMIT_TOLERANCE_MS = 250;
/** How long past the limit the native timer may take to stop the recorder. */
const NATIVE_STOP_TIMEOUT_MS = 1000;
const SILENCE_DB = -160;

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  isMeteringEnabled: true,
};

type StopReason = 'stopped' | 'interrupted';

export const expoMicrophone: Microphone = {
  isAvailable: () => Promise.resolve().then(hasInput),
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  startCapture,
};

function createRecorder(): AudioRecorder {
  // The constructor, unlike `prepareToRecordAsync`, expects the platform's options at top level.
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  // eslint-disable-next-line import/namespace -- `AudioModule` is a native object, not a namespace.
  return new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
}

function hasInput(): boolean {
  // iOS lists no inputs in the playback category, and every iPhone and iPad has a microphone.
  if (Platform.OS === 'ios') return true;
  const recorder = createRecorder();
  try {
    return recorder.getAvailableInputs().length > 0;
  } finally {
    recorder.release();
  }
}

/** Uses one recorder a capture, because iOS starts an idle prepared recorder on foreground. */
async function startCapture(options: CaptureOptions): Promise<Capture> {
  const recorder = createRecorder();
  try {
    await applyAudioMode('recording');
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record({ forDuration: options.maxDurationMs / 1000 });
    // iOS does not throw when another app holds the microphone.
    if (!recorder.isRecording) throw new Error('AudioRecorder.record() did not start recording');
  } catch (error) {
    await closeRecorder(recorder);
    throw error;
  }
  return monitorRecorder(recorder, options);
}

function monitorRecorder(recorder: AudioRecorder, options: CaptureOptions): Capture {
  // `durationMillis` resets to 0 when the recorder stops, so the time is measured here.
  const startedAt = Date.now();
  let requestStop: (reason: StopReason) => void;
  const stopReason = new Promise<StopReason>((resolve) => {
    requestStop = resolve;
  });

  const pollTimer = setInterval(() => {
    const elapsedMs = Date.now() - startedAt;
    const reason = findStopReason(recorder, options.maxDurationMs - elapsedMs);
    if (reason) {
      requestStop(reason);
    } else if (elapsedMs <= options.maxDurationMs) {
      options.onSample({ elapsedMs, levelDb: recorder.getStatus().metering ?? SILENCE_DB });
    }
  }, POLL_INTERVAL_MS);

  const result = stopReason.then(async (reason) => {
    clearInterval(pollTimer);
    const elapsedMs = Date.now() - startedAt;
    const { uri } = recorder;
    try {
      await recorder.stop();
    } finally {
      await closeRecorder(recorder);
    }
    return inspectFile(new File(uri ?? ''), reason, elapsedMs);
  });

  return {
    result,
    stop: () => {
      requestStop('stopped');
    },
    abort: () => {
      requestStop('interrupted');
    },
  };
}

/** Leaves the stop at the limit to the native timer: Android does not lock two concurrent stops. */
function findStopReason(recorder: AudioRecorder, remainingMs: number): StopReason | null {
  // On iOS, `getStatus().isRecording` stays true when the system stops the recorder for a call.
  if (recorder.isRecording) return remainingMs < -NATIVE_STOP_TIMEOUT_MS ? 'stopped' : null;
  return remainingMs <= LIMIT_TOLERANCE_MS ? 'stopped' : 'interrupted';
}

/** Never rejects, so that a refused mode change does not discard a finished recording. */
async function closeRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await applyAudioMode('playback').catch(console.warn);
}

/** Both platforms can report success and leave an empty or unfinished file. */
async function inspectFile(
  file: File,
  reason: StopReason,
  elapsedMs: number,
): Promise<CaptureResult> {
  const durationMs = file.exists ? parseM4aDurationMs(await file.bytes()) : null;
  if (reason === 'stopped' && durationMs !== null) {
    return { status: 'completed', uri: file.uri, durationMs };
  }
  if (file.exists) file.delete();
  return reason === 'stopped' ? { status: 'empty', durationMs: elapsedMs } : { status: reason };
}
