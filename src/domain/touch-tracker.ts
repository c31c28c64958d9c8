'worklet';

// Classifies raw touches on the card. The directive above lets these run on the UI thread.

const SWIPE_DISTANCE_DP = 40;
/** tan(60°): the steepest direction that still counts as horizontal. */
const MAX_SWIPE_SLOPE = Math.sqrt(3);
/** Pointers that go down within this time of each other are one action. */
const SAME_ACTION_MS = 100;
/** A pointer that went down longer ago than this is a resting palm, however far it has slid. */
const SWIPE_IN_PROGRESS_MS = 800;

export type TouchAction = 'tap' | 'next' | 'previous';

export interface TouchPoint {
  id: number;
  x: number;
  y: number;
}

interface Pointer {
  id: number;
  downAt: number;
  startX: number;
  startY: number;
  deltaX: number;
  deltaY: number;
}

export interface TouchTracker {
  /** The pointers that can still produce an action. Any other pointer on the card is ignored. */
  pointers: readonly Pointer[];
  /** When the pointer that produced the latest action went down. */
  lastActionDownAt: number | null;
}

export const INITIAL_TOUCH_TRACKER: TouchTracker = { pointers: [], lastActionDownAt: null };

// A worklet captures its dependencies when it is defined, so each function is defined before its use.

function classifyPointer({ deltaX, deltaY }: Pointer): TouchAction | null {
  const distanceX = Math.abs(deltaX);
  if (distanceX >= SWIPE_DISTANCE_DP && Math.abs(deltaY) <= distanceX * MAX_SWIPE_SLOPE) {
    return deltaX < 0 ? 'next' : 'previous';
  }
  return Math.hypot(deltaX, deltaY) <= SWIPE_DISTANCE_DP ? 'tap' : null;
}

function isSwiping(pointer: Pointer): boolean {
  const action = classifyPointer(pointer);
  return action === 'next' || action === 'previous';
}

export function removePointer(tracker: TouchTracker, id: number): TouchTracker {
  return { ...tracker, pointers: tracker.pointers.filter((pointer) => pointer.id !== id) };
}

export function addPointer(tracker: TouchTracker, point: TouchPoint, now: number): TouchTracker {
  const { pointers, lastActionDownAt } = removePointer(tracker, point.id);
  if (lastActionDownAt !== null && Math.abs(now - lastActionDownAt) <= SAME_ACTION_MS) {
    return { pointers, lastActionDownAt };
  }
  const { id, x: startX, y: startY } = point;
  const pointer = { id, downAt: now, startX, startY, deltaX: 0, deltaY: 0 };
  return { pointers: [...pointers, pointer], lastActionDownAt };
}

export function movePointer(tracker: TouchTracker, point: TouchPoint): TouchTracker {
  const pointers = tracker.pointers.map((pointer) =>
    pointer.id === point.id
      ? { ...pointer, deltaX: point.x - pointer.startX, deltaY: point.y - pointer.startY }
      : pointer,
  );
  return { ...tracker, pointers };
}

export function releasePointer(
  tracker: TouchTracker,
  point: TouchPoint,
): { tracker: TouchTracker; action: TouchAction | null } {
  const released = movePointer(tracker, point).pointers.find(({ id }) => id === point.id);
  const remaining = removePointer(tracker, point.id);
  const action = released ? classifyPointer(released) : null;
  if (!released || action === null) return { tracker: remaining, action: null };

  // A palm or a second finger that lifts during a swipe is not a tap.
  const isDuringSwipe = remaining.pointers.some(
    (other) => other.downAt >= released.downAt - SWIPE_IN_PROGRESS_MS && isSwiping(other),
  );
  if (action === 'tap' && isDuringSwipe) return { tracker: remaining, action: null };

  // Pointers that were held through this action, or were part of it, produce no other.
  const pointers = remaining.pointers.filter(
    (other) => other.downAt > released.downAt + SAME_ACTION_MS,
  );
  return { tracker: { pointers, lastActionDownAt: released.downAt }, action };
}

/** Returns the horizontal travel that the card follows: that of the pointer that moved farthest. */
export function getDragDistance(tracker: TouchTracker): number {
  return tracker.pointers.reduce(
    (distance, { deltaX }) => (Math.abs(deltaX) > Math.abs(distance) ? deltaX : distance),
    0,
  );
}
