import { describe, expect, it } from 'vitest';
import {
  addPointer,
  getDragDistance,
  INITIAL_TOUCH_TRACKER,
  movePointer,
  releasePointer,
} from './touch-tracker';

type TouchEvent = [timeMs: number, type: 'down' | 'move' | 'up', id: number, x: number, y?: number];

function replayEvents(events: TouchEvent[]) {
  let tracker = INITIAL_TOUCH_TRACKER;
  const actions = [];
  for (const [timeMs, type, id, x, y = 0] of events) {
    if (type === 'down') tracker = addPointer(tracker, { id, x, y }, timeMs);
    if (type === 'move') tracker = movePointer(tracker, { id, x, y });
    if (type === 'up') {
      const release = releasePointer(tracker, { id, x, y });
      tracker = release.tracker;
      actions.push(release.action);
    }
  }
  return { actions: actions.filter(Boolean), dragDistance: getDragDistance(tracker) };
}

describe('one pointer', () => {
  it.each([
    [0, 0, ['tap']],
    [-39, 0, ['tap']],
    [-40, 0, ['next']],
    [40, 0, ['previous']],
    [-40, 69, ['next']],
    [-40, 70, []],
    [0, 41, []],
  ])('classifies a travel of (%i, %i) as %j', (x, y, expected) => {
    const { actions } = replayEvents([
      [0, 'down', 0, 0, 0],
      [5000, 'up', 0, x, y],
    ]);
    expect(actions).toEqual(expected);
  });

  it('treats a drag that returns to its start as a tap', () => {
    const { actions } = replayEvents([
      [0, 'down', 0, 0],
      [200, 'move', 0, -150],
      [400, 'up', 0, -5],
    ]);
    expect(actions).toEqual(['tap']);
  });

  it('treats a bounce within 100 ms as one tap', () => {
    const { actions } = replayEvents([
      [0, 'down', 0, 0],
      [30, 'up', 0, 0],
      [60, 'down', 0, 0],
      [90, 'up', 0, 0],
    ]);
    expect(actions).toEqual(['tap']);
  });
});

describe('several pointers', () => {
  it('turns one card for a swipe with two fingers', () => {
    const { actions } = replayEvents([
      [0, 'down', 0, 0],
      [80, 'down', 1, 20],
      [300, 'up', 0, -100],
      [320, 'up', 1, -80],
    ]);
    expect(actions).toEqual(['next']);
  });

  it('ignores a pointer that was held through another’s gesture', () => {
    const { actions } = replayEvents([
      [0, 'down', 0, 0],
      [500, 'down', 1, 0],
      [700, 'up', 1, 100],
      [900, 'up', 0, -100],
    ]);
    expect(actions).toEqual(['previous']);
  });

  it('completes a swipe when the palm lifts during it', () => {
    const { actions } = replayEvents([
      [0, 'down', 0, 0],
      [500, 'down', 1, 0],
      [600, 'move', 1, -60],
      [650, 'up', 0, 0],
      [700, 'up', 1, -100],
    ]);
    expect(actions).toEqual(['next']);
  });

  it('completes a swipe when a palm lands during it', () => {
    const { actions } = replayEvents([
      [0, 'down', 0, 0],
      [300, 'down', 1, 0],
      [400, 'up', 0, -100],
    ]);
    expect(actions).toEqual(['next']);
  });

  it('completes a swipe when a knuckle brushes the card during it', () => {
    const { actions } = replayEvents([
      [0, 'down', 0, 0],
      [150, 'move', 0, -150],
      [200, 'down', 1, 0],
      [240, 'up', 1, 0],
      [400, 'up', 0, -220],
    ]);
    expect(actions).toEqual(['next']);
  });

  it('accepts a tap while a palm that has slid rests on the card', () => {
    const { actions } = replayEvents([
      [0, 'down', 0, 0],
      [200, 'move', 0, 90],
      [900, 'down', 1, 0],
      [950, 'up', 1, 0],
    ]);
    expect(actions).toEqual(['tap']);
  });

  it('follows the finger that moves, not the palm', () => {
    const { dragDistance } = replayEvents([
      [0, 'down', 0, 0],
      [500, 'down', 1, 0],
      [550, 'move', 0, 4],
      [600, 'move', 1, -70],
    ]);
    expect(dragDistance).toBe(-70);
  });
});
