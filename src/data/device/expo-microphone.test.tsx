import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createM4a } from '../../../test/fakes/m4a';
import type { MeterSample } from '../../domain/recording';
import { expoFileStore } from './expo-file-store';
import { expoMicrophone } from './expo-microphone';
import { FakeAudioRecorder } from '../../../test/fakes/expo-audio/fake-audio-recorder';
import {
  endCall,
  resetFakeExpoAudio,
  startCall,
} from '../../../test/fakes/expo-audio/fake-expo-audio';
import { nativeAudio } from '../../../test/fakes/expo-audio/native-audio-state';

jest.mock(
  'expo-audio',
  () => jest.requireActual('../../../test/fakes/expo-audio/fake-expo-audio').fakeExpoAudio,
);

const MAX_DURATION_MS = 5000;
const SETTLE_MS = 300;

/** Starts a capture and lets `elapsedMs` pass. */
async function captureFor(elapsedMs: number) {
  const samples: MeterSample[] = [];
  const capture = await expoMicrophone.startCapture({
    maxDurationMs: MAX_DURATION_MS,
    onSample: (sample) => samples.push(sample),
  });
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return { capture, samples };
}

async function recordFor(elapsedMs: number, ending: 'stop' | 'abort' = 'stop') {
  const { capture } = await captureFor(elapsedMs);
  capture[ending]();
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  return capture.result;
}

function listTemporaryFiles() {
  return Paths.cache.list().flatMap((entry) => (entry instanceof Directory ? entry.list() : entry));
}

beforeEach(async () => {
  jest.useFakeTimers();
  resetFakeExpoAudio();
  nativeAudio.encodeRecording = createM4a;
  await expoFileStore.deleteAllTemporaryFiles();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

describe('availability', () => {
  it('reports a microphone in the playback mode', async () => {
    await expect(expoMicrophone.isAvailable()).resolves.toBe(true);
  });

  it('checks the permission without a prompt', async () => {
    await expoMicrophone.hasPermission();
    expect(nativeAudio.permissionPromptCount).toBe(0);
  });

  it('reports a denied permission request', async () => {
    nativeAudio.isPermissionGranted = false;
    await expect(expoMicrophone.requestPermission()).resolves.toBe(false);
  });

  if (Platform.OS === 'android') {
    it('reports an unplugged microphone on the next check', async () => {
      await expoMicrophone.isAvailable();
      nativeAudio.inputCount = 0;
      await expect(expoMicrophone.isAvailable()).resolves.toBe(false);
    });

    it('releases the recorder that listed the inputs', async () => {
      await expoMicrophone.isAvailable();
      expect(FakeAudioRecorder.instances.map((recorder) => recorder.isReleased)).toEqual([true]);
    });
  }
});

describe('starting', () => {
  it('allows recording before it prepares the recorder', async () => {
    await captureFor(0);
    expect(FakeAudioRecorder.instances[0]?.wasPreparedInRecordingMode).toBe(true);
  });

  it('keeps the silent-mode setting in the recording mode', async () => {
    await captureFor(0);
    expect(nativeAudio.mode.playsInSilentMode).toBe(true);
  });

  it("passes the platform's format to the constructor at top level", async () => {
    await captureFor(0);
    expect(FakeAudioRecorder.instances[0]?.constructorOptions).toMatchObject({
      outputFormat: Platform.OS === 'ios' ? 'aac ' : 'mpeg4',
    });
  });

  it('polls the input level', async () => {
    nativeAudio.inputLevelDb = -12;
    const { samples } = await captureFor(100);
    expect(samples).toEqual([
      { elapsedMs: 50, levelDb: -12 },
      { elapsedMs: 100, levelDb: -12 },
    ]);
  });

  it('rejects when another app holds the microphone', async () => {
    nativeAudio.isMicrophoneBusy = true;
    await expect(captureFor(0)).rejects.toThrow();
  });

  it('records a second time', async () => {
    await recordFor(1000);
    await expect(recordFor(2000)).resolves.toMatchObject({ status: 'completed', durationMs: 2000 });
  });
});

describe('the duration limit', () => {
  it('completes with the duration, which the recorder has reset to 0', async () => {
    const { capture } = await captureFor(MAX_DURATION_MS + SETTLE_MS);
    await expect(capture.result).resolves.toMatchObject({
      status: 'completed',
      durationMs: MAX_DURATION_MS,
    });
  });

  it('does not stop the recorder while the native timer is stopping it', async () => {
    await captureFor(MAX_DURATION_MS + SETTLE_MS);
    expect(FakeAudioRecorder.instances[0]?.hasConcurrentStop).toBe(false);
  });

  it('reports no sample past the limit', async () => {
    const { samples } = await captureFor(MAX_DURATION_MS + SETTLE_MS);
    expect(samples.at(-1)?.elapsedMs).toBeLessThanOrEqual(MAX_DURATION_MS);
  });

  it('stops the recorder if the native timer does not', async () => {
    const { capture } = await captureFor(0);
    FakeAudioRecorder.instances[0]?.cancelLimitTimer();
    await jest.advanceTimersByTimeAsync(MAX_DURATION_MS + 2000);
    await expect(capture.result).resolves.toMatchObject({ status: 'completed' });
  });
});

describe('the result', () => {
  it('holds the recorded file', async () => {
    const result = await recordFor(2000);
    expect(listTemporaryFiles()).toHaveLength(1);
    expect(result).toEqual({
      status: 'completed',
      uri: listTemporaryFiles()[0]?.uri,
      durationMs: 2000,
    });
  });

  it('is empty when the recorder reports success with an empty file', async () => {
    nativeAudio.encodeRecording = () => new Uint8Array();
    await expect(recordFor(2000)).resolves.toEqual({ status: 'empty', durationMs: 2000 });
  });

  it('is interrupted after an abort', async () => {
    await expect(recordFor(2000, 'abort')).resolves.toEqual({ status: 'interrupted' });
  });

  it('is completed even if the playback mode is refused', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { capture } = await captureFor(2000);
    nativeAudio.isModeChangeRefused = true;
    capture.stop();
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    await expect(capture.result).resolves.toMatchObject({ status: 'completed' });
  });

  if (Platform.OS === 'android') {
    it('is empty when the recorder stops before it has any audio', async () => {
      await expect(recordFor(100)).resolves.toEqual({ status: 'empty', durationMs: 100 });
    });
  }

  if (Platform.OS === 'ios') {
    it('is interrupted when the system stops the recorder for a call', async () => {
      const { capture } = await captureFor(2000);
      startCall();
      await jest.advanceTimersByTimeAsync(MAX_DURATION_MS);
      await expect(capture.result).resolves.toEqual({ status: 'interrupted' });
    });
  }
});

describe.each([
  ['a stop', () => recordFor(1000)],
  ['an abort', () => recordFor(1000, 'abort')],
  ['the limit', () => captureFor(MAX_DURATION_MS + SETTLE_MS)],
  [
    'a failed start',
    () => {
      nativeAudio.isMicrophoneBusy = true;
      return captureFor(0).catch(() => null);
    },
  ],
])('after %s', (_name, runCapture) => {
  it('restores the playback mode', async () => {
    await runCapture();
    expect(nativeAudio.mode).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
  });

  it('leaves no recorder that the end of a call could start', async () => {
    await runCapture();
    endCall();
    expect(FakeAudioRecorder.instances).toMatchObject([{ isReleased: true, isRecording: false }]);
  });

  it('leaves no timer', async () => {
    await runCapture();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('temporary files', () => {
  it('deletes the file of an aborted capture', async () => {
    await recordFor(2000, 'abort');
    expect(listTemporaryFiles()).toEqual([]);
  });

  it('records into a directory that the file store cleans', async () => {
    await recordFor(2000);
    await expoFileStore.deleteAllTemporaryFiles();
    expect(listTemporaryFiles()).toEqual([]);
  });
});
