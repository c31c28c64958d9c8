import type { RecorderState, RecordingOptions } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { nativeAudio } from './native-audio-state';

/** MediaRecorder.stop() blocks while it finishes the file, and fails if it has no audio yet. */
const ANDROID_STOP_DURATION_MS = 120;
const ANDROID_MIN_DURATION_MS = 200;

/** Follows expo-audio's AudioRecorder.swift and AudioRecorder.kt. It runs on the test's timers. */
export class FakeAudioRecorder {
  static instances: FakeAudioRecorder[] = [];

  isRecording = false;
  isReleased = false;
  hasConcurrentStop = false;
  wasPreparedInRecordingMode = false;

  private state: 'idle' | 'prepared' | 'recording' | 'stopping' = 'idle';
  private readonly file: File;
  private options: RecordingOptions | undefined;
  private startedAt = 0;
  private limitTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(readonly constructorOptions: RecordingOptions) {
    const directoryName = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
    const recorderCount = FakeAudioRecorder.instances.push(this);
    this.file = new File(Paths.cache, directoryName, `recording-${recorderCount}.m4a`);
  }

  get uri(): string {
    this.assertNotReleased();
    return this.file.uri;
  }

  getAvailableInputs(): unknown[] {
    const isHidden = Platform.OS === 'ios' && !nativeAudio.mode.allowsRecording;
    return isHidden ? [] : Array.from({ length: nativeAudio.inputCount });
  }

  prepareToRecordAsync(options?: RecordingOptions): Promise<void> {
    this.assertNotReleased();
    if (Platform.OS === 'android' && this.state !== 'idle') {
      return Promise.reject(new Error('AudioRecorder has already been prepared'));
    }
    this.options = options;
    this.wasPreparedInRecordingMode = nativeAudio.mode.allowsRecording === true;
    this.file.create({ intermediates: true, overwrite: true });
    this.state = 'prepared';
    return Promise.resolve();
  }

  record({ forDuration }: { forDuration?: number } = {}): void {
    if (this.state !== 'prepared') return;
    if (nativeAudio.isMicrophoneBusy && Platform.OS === 'android') throw new Error('start failed');
    this.state = 'recording';
    this.isRecording = !nativeAudio.isMicrophoneBusy;
    this.startedAt = Date.now();
    if (forDuration) this.limitTimer = setTimeout(() => void this.stop(), forDuration * 1000);
  }

  getStatus(): Partial<RecorderState> {
    this.assertNotReleased();
    const isRecording = this.state === 'recording' || this.state === 'stopping';
    return {
      isRecording,
      durationMillis: isRecording ? Date.now() - this.startedAt : 0,
      metering: this.options?.isMeteringEnabled ? nativeAudio.inputLevelDb : undefined,
    };
  }

  async stop(): Promise<void> {
    this.assertNotReleased();
    if (this.state === 'stopping') this.hasConcurrentStop = true;
    if (this.state !== 'recording') return;
    this.cancelLimitTimer();
    const durationMs = Date.now() - this.startedAt;
    if (Platform.OS === 'android') {
      this.state = 'stopping';
      await new Promise((resolve) => setTimeout(resolve, ANDROID_STOP_DURATION_MS));
    }
    if (Platform.OS === 'ios' || durationMs >= ANDROID_MIN_DURATION_MS) {
      this.file.write(nativeAudio.encodeRecording(durationMs));
    }
    this.state = 'idle';
    this.isRecording = false;
  }

  release(): void {
    this.cancelLimitTimer();
    this.state = 'idle';
    this.isRecording = false;
    this.isReleased = true;
  }

  cancelLimitTimer(): void {
    clearTimeout(this.limitTimer);
  }

  /** The system can stop the recorder before the module does, which leaves `getStatus` stale. */
  handleCallStart(): void {
    if (Platform.OS === 'ios') this.isRecording = false;
  }

  handleCallEnd(): void {
    if (Platform.OS === 'ios' && nativeAudio.mode.allowsRecording) this.record();
  }

  private assertNotReleased(): void {
    if (this.isReleased) throw new Error('AudioRecorder was used after release()');
  }
}
