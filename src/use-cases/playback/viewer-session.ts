import type { StoreApi } from 'zustand/vanilla';
import type { DeckId } from '../../domain/deck';
import { wrapIndex } from '../../domain/deck-order';
import type { LibraryCard } from '../../domain/library-card';
import { createSessionStore, type Session } from '../../stores/session-store';
import type { AppContext } from '../app-context';
import { findFirstClip, findFlipClip, findSoundClip } from './card-clips';
import { playCardAudio } from './play-card-audio';

export const FLIP_DURATION_MS = 220;

type Timer = ReturnType<typeof setTimeout> | undefined;

/** Runs one visit to a deck: the current card, its audio, and AutoForward. */
export class ViewerSession {
  readonly store: StoreApi<Session>;
  private readonly cardsById: ReadonlyMap<string, LibraryCard>;
  private isRunning = false;
  private hasIntervalElapsed = false;
  private intervalTimer: Timer;
  private flipTimer: Timer;
  private cancelSequence: (() => void) | undefined;

  constructor(
    private readonly context: AppContext,
    deckId: DeckId,
    order: string[],
  ) {
    this.store = createSessionStore(deckId, order);
    this.cardsById = context.stores.library.getState().cardsById;
  }

  /** Returns the card at an unwrapped `position`. */
  getCard(position: number): LibraryCard {
    const { deckId, order } = this.store.getState();
    const card = this.cardsById.get(order[wrapIndex(position, order.length)] ?? '');
    if (!card) throw new Error(`Deck "${deckId}" has no card at position ${position}`);
    return card;
  }

  /** Speaks the card, and runs in the foreground until the returned function is called. */
  open(): () => void {
    const { system } = this.context.services;
    if (system.getAppStatus() === 'active') {
      // Before `resume` preloads the other clips, so that they do not delay the first word.
      this.playAudio();
      this.resume();
    }
    const unsubscribe = system.subscribeToAppStatus((status) => {
      if (status === 'active') this.resume();
      else this.pause();
    });
    return () => {
      unsubscribe();
      this.pause();
    };
  }

  /** Restarts the audio but not the AutoForward interval. */
  replay(): void {
    // During a flip, the card is about to speak anyway.
    if (!this.isRunning || this.flipTimer !== undefined) return;
    this.stopAudio();
    this.playAudio();
  }

  /** Returns false, and does nothing, while the session is paused. */
  turnCard(direction: 1 | -1): boolean {
    if (!this.isRunning) return false;
    this.stopCard();
    // Before the player calls below, which block, so that their time does not delay the voice.
    this.flipTimer = setTimeout(() => {
      this.flipTimer = undefined;
      this.playAudio();
      this.startInterval();
    }, FLIP_DURATION_MS);

    const flipClip = findFlipClip(this.context);
    if (flipClip) this.context.playerPool.play(flipClip);

    this.store.setState(({ position, order }) => ({
      position: position + direction,
      index: wrapIndex(position + direction, order.length),
    }));
    this.preloadClips();
    return true;
  }

  /** Plays nothing, so a return from the background is silent. */
  private resume(): void {
    if (this.isRunning) return;
    this.isRunning = true;
    this.startInterval();
    this.preloadClips();
    this.setKeepAwake(true);
  }

  private pause(): void {
    if (!this.isRunning) return;
    this.isRunning = false;
    this.stopCard();
    this.setKeepAwake(false);
  }

  private setKeepAwake(isEnabled: boolean): void {
    const { services, stores } = this.context;
    if (stores.settings.getState().autoForward) {
      services.system.setKeepAwake(isEnabled).catch(console.warn);
    }
  }

  private stopCard(): void {
    clearTimeout(this.intervalTimer);
    clearTimeout(this.flipTimer);
    this.flipTimer = undefined;
    this.hasIntervalElapsed = false;
    this.stopAudio();
  }

  private stopAudio(): void {
    this.cancelSequence?.();
    this.context.playerPool.stopAll();
    this.store.setState({ playback: 'idle' });
  }

  private playAudio(): void {
    const card = this.getCard(this.store.getState().position);
    this.cancelSequence = playCardAudio(this.context, card, (playback) => {
      this.store.setState({ playback });
      if (playback !== 'idle') return;
      // Replaces any player that an interruption or a failure has released.
      this.preloadClips();
      this.advanceIfDue();
    });
  }

  private startInterval(): void {
    const { autoForward, autoForwardSec } = this.context.stores.settings.getState();
    if (!autoForward) return;
    this.intervalTimer = setTimeout(() => {
      this.hasIntervalElapsed = true;
      this.advanceIfDue();
    }, autoForwardSec * 1000);
  }

  /** AutoForward waits for the interval and for the audio, whichever ends later. */
  private advanceIfDue(): void {
    if (this.hasIntervalElapsed && this.store.getState().playback === 'idle') this.turnCard(1);
  }

  private preloadClips(): void {
    const { context } = this;
    const { position } = this.store.getState();
    const clips = [
      findFirstClip(context, this.getCard(position)),
      findSoundClip(context, this.getCard(position)),
      findFlipClip(context),
      findFirstClip(context, this.getCard(position + 1)),
      findFirstClip(context, this.getCard(position - 1)),
    ];
    context.playerPool.preload(clips.filter((clip) => clip !== null));
  }
}
