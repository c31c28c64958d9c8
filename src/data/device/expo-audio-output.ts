import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import type {
  AudioOutput,
  AudioSource,
  ClipPlayer,
  PlaybackResult,
} from '../../services/audio-output';
import { applyAudioMode } from './audio-mode';

/** iOS can report the pause at the end of a clip before it reports `didJustFinish`. */
const END_TOLERANCE_SEC = 0.05;

interface Playback {
  phase: 'rewinding' | 'requested' | 'playing';
  onEnd: (result: PlaybackResult) => void;
}

class ExpoClipPlayer implements ClipPlayer {
  private readonly player: AudioPlayer;
  private readonly subscription: { remove: () => void };
  private playback: Playback | null = null;
  private pendingRewind: Promise<void> | null = null;
  /** `status.error` arrives in one event only, usually while the clip is preloaded. */
  private hasLoadError = false;

  constructor(source: AudioSource) {
    // Otherwise iOS deactivates the session 100 ms after each clip, inside the gap between clips.
    this.player = createAudioPlayer(source, { keepAudioSessionActive: true });
    this.subscription = this.player.addListener('playbackStatusUpdate', (status) => {
      this.handleStatus(status);
    });
  }

  load(source: AudioSource): void {
    this.stop();
    this.hasLoadError = false;
    this.player.replace(source);
  }

  play(onEnd: Playback['onEnd']): void {
    this.stop();
    const playback: Playback = { phase: 'rewinding', onEnd };
    this.playback = playback;
    if (this.pendingRewind) {
      void this.pendingRewind.then(() => {
        this.startPlayback(playback);
      });
    } else {
      this.startPlayback(playback);
    }
  }

  /** Rewinds now, since `play()` never does, so that the next play starts without a seek. */
  stop(): void {
    if (!this.playback) return;
    this.playback = null;
    // On Android a finished player that is not paused restarts on a seek.
    this.player.pause();
    const rewind = this.player
      .seekTo(0, 0, 0)
      .catch(console.warn)
      .finally(() => {
        if (this.pendingRewind === rewind) this.pendingRewind = null;
      });
    this.pendingRewind = rewind;
  }

  release(): void {
    this.playback = null;
    this.subscription.remove();
    this.player.pause();
    // `remove()` takes the player off the list that resumes after a call. `release()` frees it.
    this.player.remove();
    this.player.release();
  }

  private startPlayback(playback: Playback): void {
    if (this.playback !== playback) return;
    if (this.hasLoadError) {
      this.endPlayback('failed');
      return;
    }
    playback.phase = 'requested';
    try {
      this.player.play();
    } catch {
      // iOS refuses to activate the audio session during a call.
      this.endPlayback('interrupted');
    }
  }

  private endPlayback(result: PlaybackResult): void {
    const { playback } = this;
    this.stop();
    playback?.onEnd(result);
  }

  private handleStatus(status: AudioStatus): void {
    if (status.error) {
      this.hasLoadError = true;
      this.endPlayback('failed');
      return;
    }
    const { playback } = this;
    // Events that arrive during a rewind belong to the previous playback, even after a `load`.
    if (!playback || playback.phase === 'rewinding') return;

    if (status.didJustFinish) {
      this.endPlayback('finished');
    } else if (status.playing) {
      playback.phase = 'playing';
    } else if (playback.phase === 'playing' && !status.isBuffering && this.player.paused) {
      const isAtEnd = status.currentTime >= status.duration - END_TOLERANCE_SEC;
      this.endPlayback(isAtEnd ? 'finished' : 'interrupted');
    }
  }
}

export const expoAudioOutput: AudioOutput = {
  configure: () => applyAudioMode('playback'),
  createPlayer: (source) => new ExpoClipPlayer(source),
};
