import type { AudioPlayerOptions, AudioSource, AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';
import { nativeAudio } from './native-audio-state';

export const CLIP_DURATION_MS = 1000;
export const CORRUPT_SOURCE = 'file:///corrupt.m4a';

const EVENT_DELAY_MS = 5;
const SEEK_DURATION_MS = 10;
const SESSION_DEACTIVATION_DELAY_MS = 100;

type StatusListener = (status: Partial<AudioStatus>) => void;

/** Follows expo-audio's AudioPlayer.swift and AudioPlayer.kt. It runs on the test's timers. */
export class FakeAudioPlayer {
  isReleased = false;
  /** Whether the module pauses and resumes this player around a call. */
  isRegistered = true;

  private readonly listeners = new Set<StatusListener>();
  private positionMs = 0;
  private playWhenReady = false;
  private shouldResume = false;
  private run: { startedAt: number; endTimer: ReturnType<typeof setTimeout> } | null = null;

  constructor(
    private source: AudioSource,
    private readonly options: AudioPlayerOptions = {},
  ) {
    this.replace(source);
  }

  get paused(): boolean {
    return this.run === null;
  }

  addListener(_eventName: string, listener: StatusListener): { remove: () => void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  replace(source: AudioSource): void {
    this.stopRun();
    this.source = source;
    this.positionMs = 0;
    this.emitStatus(source === CORRUPT_SOURCE ? { error: 'Source error' } : {});
    this.startRun();
  }

  play(): void {
    this.assertNotReleased();
    if (Platform.OS === 'ios' && nativeAudio.isInCall) throw new Error('Session activation failed');
    nativeAudio.isSessionActive = true;
    this.playWhenReady = true;
    this.startRun();
  }

  pause(): void {
    this.assertNotReleased();
    this.playWhenReady = false;
    if (this.paused) return;
    this.stopRun();
    this.emitStatus();
  }

  async seekTo(seconds: number): Promise<void> {
    this.assertNotReleased();
    await new Promise((resolve) => setTimeout(resolve, SEEK_DURATION_MS));
    this.stopRun();
    this.positionMs = seconds * 1000;
    this.emitStatus();
    this.startRun();
  }

  remove(): void {
    this.assertNotReleased();
    this.isRegistered = false;
  }

  release(): void {
    this.stopRun();
    this.playWhenReady = false;
    this.isReleased = true;
    if (Platform.OS === 'ios') this.isRegistered = false;
  }

  handleCallStart(): void {
    if (!this.isRegistered || this.paused || nativeAudio.mode.interruptionMode !== 'doNotMix') {
      return;
    }
    this.shouldResume = true;
    this.pause();
  }

  handleCallEnd(): void {
    if (this.isRegistered && this.shouldResume) this.play();
    this.shouldResume = false;
  }

  private startRun(): void {
    const hasAudioLeft = this.source !== CORRUPT_SOURCE && this.positionMs < CLIP_DURATION_MS;
    if (!this.playWhenReady || !hasAudioLeft || this.run) return;
    const endTimer = setTimeout(() => {
      this.finishClip();
    }, CLIP_DURATION_MS - this.positionMs);
    this.run = { startedAt: Date.now(), endTimer };
    nativeAudio.playbackStarts.push({ source: this.source, positionMs: this.positionMs });
    this.emitStatus();
  }

  private stopRun(): void {
    if (!this.run) return;
    clearTimeout(this.run.endTimer);
    this.positionMs += Date.now() - this.run.startedAt;
    this.run = null;
  }

  /** iOS pauses at the end and reports that first. Android keeps `playWhenReady`. */
  private finishClip(): void {
    if (Platform.OS === 'ios') this.pause();
    else this.stopRun();
    this.emitStatus({ didJustFinish: true });
    if (Platform.OS === 'ios' && !this.options.keepAudioSessionActive) {
      setTimeout(() => {
        nativeAudio.isSessionActive = false;
      }, SESSION_DEACTIVATION_DELAY_MS);
    }
  }

  /** The status is read at once and reaches JavaScript later. */
  private emitStatus(overrides: Partial<AudioStatus> = {}): void {
    const status: Partial<AudioStatus> = {
      playing: !this.paused,
      currentTime: this.positionMs / 1000,
      duration: CLIP_DURATION_MS / 1000,
      isBuffering: false,
      didJustFinish: false,
      error: null,
      ...overrides,
    };
    setTimeout(() => {
      for (const listener of this.listeners) listener(status);
    }, EVENT_DELAY_MS);
  }

  private assertNotReleased(): void {
    if (this.isReleased) throw new Error('AudioPlayer was used after release()');
  }
}
