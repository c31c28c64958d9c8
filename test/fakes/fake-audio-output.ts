import { parseM4aDurationMs } from '../../src/domain/m4a-duration';
import type {
  AudioOutput,
  AudioSource,
  ClipPlayer,
  PlaybackResult,
} from '../../src/services/audio-output';
import type { FakeDisk } from './fake-disk';
import { readM4aLabel } from './m4a';

export const VOICE_MS = 800;
const SOUND_MS = 1000;
const FLIP_MS = 200;

interface LoadedClip {
  /** `voices/en/dog`, `sounds/dog`, or the label of a recording. */
  name: string;
  /** Null if the clip is missing or undecodable. */
  durationMs: number | null;
}

interface Playback {
  name: string;
  timer?: ReturnType<typeof setTimeout>;
  onEnd: (result: PlaybackResult) => void;
}

/** Plays each clip for a fixed time. Like a native player, it reads a file when it loads it. */
export class FakeAudioOutput implements AudioOutput {
  readonly events: { type: 'load' | 'play'; name: string }[] = [];
  readonly livePlayers = new Set<ClipPlayer>();
  isConfigured = false;
  /** When false, a clip never reports its end, as after unplugging headphones. */
  isFinishReported = true;
  canDecode: (name: string) => boolean = () => true;
  private readonly playbacks = new Map<ClipPlayer, Playback>();

  constructor(private readonly disk: FakeDisk) {}

  /** Returns the names of the clips played since the last call. */
  takePlayedClips() {
    return this.events
      .splice(0)
      .filter(({ type }) => type === 'play')
      .map(({ name }) => name);
  }

  listPlayingClips() {
    return [...this.playbacks.values()].map(({ name }) => name);
  }

  /** Simulates an incoming call. */
  interruptPlayback() {
    for (const player of [...this.playbacks.keys()]) this.endPlayback(player, 'interrupted');
  }

  configure = async () => {
    this.isConfigured = true;
  };

  createPlayer = (source: AudioSource) => {
    let clip = this.loadClip(source);
    const player: ClipPlayer = {
      load: (nextSource) => {
        player.stop();
        clip = this.loadClip(nextSource);
      },
      play: (onEnd) => {
        player.stop();
        this.startPlayback(player, clip, onEnd);
      },
      stop: () => {
        if (!this.livePlayers.has(player)) throw new Error(`Player of "${clip.name}" is released`);
        clearTimeout(this.playbacks.get(player)?.timer);
        this.playbacks.delete(player);
      },
      release: () => {
        player.stop();
        this.livePlayers.delete(player);
      },
    };
    this.livePlayers.add(player);
    return player;
  };

  private startPlayback(player: ClipPlayer, clip: LoadedClip, onEnd: Playback['onEnd']) {
    const { name, durationMs } = clip;
    if (durationMs === null || !this.canDecode(name)) {
      onEnd('failed');
      return;
    }
    this.events.push({ type: 'play', name });
    const timer = this.isFinishReported
      ? setTimeout(() => this.endPlayback(player, 'finished'), durationMs)
      : undefined;
    this.playbacks.set(player, { name, timer, onEnd });
  }

  private endPlayback(player: ClipPlayer, result: PlaybackResult) {
    const playback = this.playbacks.get(player);
    player.stop();
    playback?.onEnd(result);
  }

  private loadClip(source: AudioSource) {
    const clip = this.readClip(String(source));
    this.events.push({ type: 'load', name: clip.name });
    return clip;
  }

  private readClip(source: string): LoadedClip {
    const name = /^\/assets\/(.+)\.m4a$/.exec(source)?.[1];
    if (name === 'sounds/flip') return { name, durationMs: FLIP_MS };
    if (name) return { name, durationMs: name.startsWith('voices/') ? VOICE_MS : SOUND_MS };

    const bytes = this.disk.readUri(source);
    const durationMs = bytes ? parseM4aDurationMs(bytes) : null;
    return { name: bytes && durationMs !== null ? readM4aLabel(bytes) : source, durationMs };
  }
}
