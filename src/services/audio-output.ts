/** A bundled asset id or a file URI. */
export type AudioSource = number | string;

/** `failed` means that the clip could not be loaded or decoded. */
export type PlaybackResult = 'finished' | 'interrupted' | 'failed';

/** One native player, holding one clip. */
export interface ClipPlayer {
  /** Replaces the clip without playing it. */
  load: (source: AudioSource) => void;
  /**
   * Plays from the start. `onEnd` is called at most once, and never after `stop` or `release`.
   * The system can pause a player without an event, so `onEnd` may never be called.
   */
  play: (onEnd: (result: PlaybackResult) => void) => void;
  stop: () => void;
  release: () => void;
}

export interface AudioOutput {
  /** Makes clips play with the ringer silent, and pause on an interruption. */
  configure: () => Promise<void>;
  createPlayer: (source: AudioSource) => ClipPlayer;
}
