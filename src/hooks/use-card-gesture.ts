import { useEffect, useMemo } from 'react';
import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  addPointer,
  getDragDistance,
  INITIAL_TOUCH_TRACKER,
  movePointer,
  releasePointer,
  removePointer,
  type TouchAction,
  type TouchTracker,
} from '../domain/touch-tracker';
import { FLIP_DURATION_MS, type ViewerSession } from '../use-cases/playback/viewer-session';

/** A drag turns the card at most this far, so that releasing it always has a flip left to show. */
const MAX_DRAG_TURN = 0.9;

// Under reduced motion the same timing drives a cross-fade, so it must not be skipped.
const FLIP_TIMING = {
  duration: FLIP_DURATION_MS,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};

export interface CardGesture {
  gesture: ManualGesture;
  /** The session's position, with a fraction while a card is dragged or flips. */
  animatedPosition: SharedValue<number>;
}

/** Tracks touches and moves the card on the UI thread. JavaScript runs once an action. */
export function useCardGesture(session: ViewerSession, cardWidth: number): CardGesture {
  const tracker = useSharedValue(INITIAL_TOUCH_TRACKER);
  const sessionPosition = useSharedValue(0);
  const animatedPosition = useSharedValue(0);

  useEffect(() => {
    sessionPosition.set(session.store.getState().position);
    animatedPosition.set(session.store.getState().position);
    return session.store.subscribe(({ position }, previous) => {
      if (position === previous.position) return;
      // A drag that AutoForward has overtaken must not turn a second card.
      tracker.set(INITIAL_TOUCH_TRACKER);
      sessionPosition.set(position);
      animatedPosition.set(withTiming(position, FLIP_TIMING));
    });
  }, [animatedPosition, session, sessionPosition, tracker]);

  const gesture = useMemo(
    () => createGesture(session, cardWidth, { tracker, sessionPosition, animatedPosition }),
    [animatedPosition, cardWidth, sessionPosition, session, tracker],
  );

  return { gesture, animatedPosition };
}

interface GestureValues {
  tracker: SharedValue<TouchTracker>;
  /** The session's position, readable on the UI thread. */
  sessionPosition: SharedValue<number>;
  animatedPosition: SharedValue<number>;
}

function createGesture(
  session: ViewerSession,
  cardWidth: number,
  values: GestureValues,
): ManualGesture {
  const { tracker, sessionPosition, animatedPosition } = values;
  const cancelDrag = (): void => {
    'worklet';
    animatedPosition.set(withTiming(sessionPosition.get(), FLIP_TIMING));
  };

  const runAction = (action: TouchAction): void => {
    if (action === 'tap') session.replay();
    else if (!session.turnCard(action === 'next' ? 1 : -1)) cancelDrag();
  };

  return Gesture.Manual()
    .withTestId('card-gesture')
    .onTouchesDown((event) => {
      for (const touch of event.changedTouches) {
        tracker.set(addPointer(tracker.get(), touch, Date.now()));
      }
    })
    .onTouchesMove((event) => {
      const previousDistance = getDragDistance(tracker.get());
      for (const touch of event.changedTouches) tracker.set(movePointer(tracker.get(), touch));
      const distance = getDragDistance(tracker.get());
      // An ignored pointer that moves must not interrupt a running flip.
      if (distance === previousDistance) return;
      const turn = Math.max(-MAX_DRAG_TURN, Math.min(MAX_DRAG_TURN, distance / cardWidth));
      animatedPosition.set(sessionPosition.get() - turn);
    })
    .onTouchesUp((event, manager) => {
      let hasTurned = false;
      for (const touch of event.changedTouches) {
        const release = releasePointer(tracker.get(), touch);
        tracker.set(release.tracker);
        if (release.action !== null) scheduleOnRN(runAction, release.action);
        hasTurned ||= release.action === 'next' || release.action === 'previous';
      }
      if (!hasTurned) cancelDrag();
      if (event.numberOfTouches === 0) manager.end();
    })
    .onTouchesCancelled((event) => {
      for (const touch of event.changedTouches) {
        tracker.set(removePointer(tracker.get(), touch.id));
      }
      cancelDrag();
    });
}
