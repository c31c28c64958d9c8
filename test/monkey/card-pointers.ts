import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { Touch } from '../drivers/viewer-driver';

const STATE_MANAGER = { end: () => undefined };

/** The pointers that are down on the card. Each call sends one touch event for several of them. */
export class CardPointers {
  /** From `performance.now()`, which a clock jump does not change. */
  lastTouchAt = 0;
  private readonly touchesById = new Map<number, Touch>();

  listTouches() {
    return [...this.touchesById.values()];
  }

  /** Like Android, gives each new pointer the lowest free id. */
  addPointers(points: { x: number; y: number }[]) {
    const touches = points.map((point) => {
      let id = 0;
      while (this.touchesById.has(id)) id += 1;
      this.touchesById.set(id, { id, ...point });
      return { id, ...point };
    });
    this.sendTouches('onTouchesDown', touches);
    return touches;
  }

  movePointers(touches: Touch[], deltaX: number, deltaY: number) {
    const movedTouches = touches.map(({ id, x, y }) => ({ id, x: x + deltaX, y: y + deltaY }));
    for (const touch of movedTouches) this.touchesById.set(touch.id, touch);
    this.sendTouches('onTouchesMove', movedTouches);
    return movedTouches;
  }

  releasePointers(touches: Touch[]) {
    for (const { id } of touches) this.touchesById.delete(id);
    this.sendTouches('onTouchesUp', touches);
  }

  cancelPointers() {
    const touches = this.listTouches();
    this.touchesById.clear();
    this.sendTouches('onTouchesCancelled', touches);
  }

  /** For an unmounted card, which receives no more events. */
  clearPointers() {
    this.touchesById.clear();
  }

  private sendTouches(handlerName: string, changedTouches: Touch[]) {
    if (changedTouches.length === 0) return;
    this.lastTouchAt = performance.now();
    const event = { changedTouches, numberOfTouches: this.touchesById.size };
    getByGestureTestId('card-gesture').handlers[handlerName](event, STATE_MANAGER);
  }
}
