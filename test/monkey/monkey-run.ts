import { act } from '@testing-library/react-native';
import { advanceTime, setAppStatus } from '../drivers/app-driver';
import { solveGateQuestion } from '../drivers/gate-answer';
import { assertInvariants } from './invariants';
import type { MonkeyApp } from './monkey-app';
import { selectDelayMs, sendRandomEvent } from './monkey-events';
import type { SeededRandom } from './seeded-random';

/** The number of events between two comparisons of the listener and timer counts. */
const CHECKPOINT_INTERVAL = 500;
const HISTORY_LENGTH = 20;
/** The gate or a parent screen, over the viewer. */
const MAX_STACK_DEPTH = 2;

/** Sends random events to `app` and checks the invariants after each one. */
export class MonkeyRun {
  readonly totals = { events: 0, clipsPlayed: 0, gateAttempts: 0, chancePasses: 0 };
  private readonly history: string[] = [];

  constructor(
    private readonly app: MonkeyApp,
    private readonly random: SeededRandom,
  ) {}

  /** Throws on the first violation, with the index of the event and the events before it. */
  async sendEvents(eventCount: number) {
    const initialResources = this.app.countResources();
    try {
      while (this.totals.events < eventCount) {
        this.totals.events += 1;
        await this.sendEvent();
        if (this.totals.events % CHECKPOINT_INTERVAL === 0 || this.totals.events === eventCount) {
          await this.returnToHome();
          expect(this.app.countResources()).toEqual(initialResources);
        }
      }
    } catch (error) {
      const history = this.history.join('\n');
      throw new Error(`Event ${this.totals.events}: ${error}\n\n${history}`, { cause: error });
    }
  }

  private async sendEvent() {
    const { app, random, totals } = this;
    const { name, gate } = app.getScreen();
    let isConfirmPressed = false;
    await act(async () => {
      const { description, controls = [] } = sendRandomEvent(app, random);
      this.appendHistory(`${totals.events} on ${name}: ${description}`);
      for (const control of controls) control.press();
      isConfirmPressed = controls.some(({ label }) => label === app.messages.gate.confirm);
      await jest.advanceTimersByTimeAsync(0);
    });
    if (app.getScreen().viewerCount === 0) app.pointers.clearPointers();

    if (gate && isConfirmPressed) {
      totals.gateAttempts += 1;
      if (gate.answer === solveGateQuestion(gate.question)) {
        totals.chancePasses += 1;
        await this.returnToHome();
        // Leaving Settings starts a grace period, and the background ends it.
        await setAppStatus(app.device, 'background');
        await setAppStatus(app.device, 'active');
      }
    }
    assertInvariants(app);

    const delayMs = selectDelayMs(random);
    if (delayMs > 0) {
      this.appendHistory(`  wait ${delayMs} ms`);
      await advanceTime(delayMs);
      assertInvariants(app);
    }

    // Both logs would otherwise grow with each event.
    totals.clipsPlayed += app.device.audio.takePlayedClips().length;
    jest.clearAllMocks();
  }

  /** Uses the app's own controls, so it also detects a screen that cannot be left. */
  private async returnToHome() {
    const { device, getScreen, messages, pointers } = this.app;
    const { back, cancel, close } = messages.common;
    this.appendHistory('  return to Home');
    await act(async () => pointers.cancelPointers());
    await setAppStatus(device, 'active');

    for (let depth = 0; depth < MAX_STACK_DEPTH; depth += 1) {
      const { visibleControls } = getScreen();
      const control = visibleControls.find(({ label }) => [back, cancel, close].includes(label));
      await act(async () => control?.press());
      await advanceTime(1000);
    }
    if (getScreen().name !== 'home') throw new Error(`Screen "${getScreen().name}" cannot be left`);
  }

  private appendHistory(entry: string) {
    this.history.push(entry);
    if (this.history.length > HISTORY_LENGTH) this.history.shift();
  }
}
