import { MAX_RECORDING_MS } from '../../domain/recording';
import type {
  AudioOutput,
  AudioSource,
  ClipPlayer,
  PlaybackResult,
} from '../../services/audio-output';

/** Current voice, current sound, previous voice, next voice, flip sound, and a parent screen. */
const POOL_SIZE = 6;

/** Ends a playback whose finish event never comes. No clip is longer than a recording. */
const PLAYBACK_TIMEOUT_MS = MAX_RECORDING_MS + 1000;

export interface Clip {
  /** Changes whenever the audio does. A replaced recording keeps its `source`. */
  key: string;
  source: AudioSource;
}

type EndListener = (result: PlaybackResult) => void;

/** Keeps the clips that can play next loaded in a fixed number of native players. */
export class PlayerPool {
  /** By clip key, least recently used first. */
  private readonly players = new Map<string, ClipPlayer>();
  /** The timeout of each player that is playing. */
  private readonly timeouts = new Map<ClipPlayer, ReturnType<typeof setTimeout>>();
  private preloadedKeys = new Set<string>();

  constructor(private readonly output: AudioOutput) {}

  /** Loads `clips`, fewer than the pool size, and keeps them loaded until the next call. */
  preload(clips: readonly Clip[]): void {
    this.preloadedKeys = new Set(clips.map((clip) => clip.key));
    for (const clip of clips) this.acquirePlayer(clip);
  }

  /** `onEnd` is called exactly once, unless the playback is stopped or released first. */
  play(clip: Clip, onEnd?: EndListener): void {
    this.playOnce(clip, (result) => {
      // A decoder can fail for a transient reason, so a new player confirms the failure.
      if (result === 'failed') this.playOnce(clip, onEnd);
      else onEnd?.(result);
    });
  }

  stopAll(): void {
    for (const player of [...this.timeouts.keys()]) this.stopPlayer(player);
  }

  releaseAll(): void {
    for (const [key, player] of [...this.players]) this.releasePlayer(key, player);
  }

  private playOnce(clip: Clip, onEnd?: EndListener): void {
    const player = this.acquirePlayer(clip);
    const handleEnd: EndListener = (result) => {
      this.cancelTimeout(player);
      // An interrupted player resumes by itself when the call ends, even after a pause.
      if (result !== 'finished') this.releasePlayer(clip.key, player);
      onEnd?.(result);
    };
    this.cancelTimeout(player);
    const timeout = setTimeout(() => {
      handleEnd('interrupted');
    }, PLAYBACK_TIMEOUT_MS);
    this.timeouts.set(player, timeout);
    player.play(handleEnd);
  }

  private acquirePlayer(clip: Clip): ClipPlayer {
    const player = this.players.get(clip.key) ?? this.loadPlayer(clip);
    this.players.delete(clip.key);
    this.players.set(clip.key, player);
    return player;
  }

  private loadPlayer(clip: Clip): ClipPlayer {
    const evictableEntry = [...this.players].find(([key]) => !this.preloadedKeys.has(key));
    if (this.players.size < POOL_SIZE || !evictableEntry)
      return this.output.createPlayer(clip.source);

    const [key, player] = evictableEntry;
    this.players.delete(key);
    this.stopPlayer(player);
    player.load(clip.source);
    return player;
  }

  private stopPlayer(player: ClipPlayer): void {
    this.cancelTimeout(player);
    player.stop();
  }

  private releasePlayer(key: string, player: ClipPlayer): void {
    this.cancelTimeout(player);
    this.players.delete(key);
    player.release();
  }

  private cancelTimeout(player: ClipPlayer): void {
    clearTimeout(this.timeouts.get(player));
    this.timeouts.delete(player);
  }
}
