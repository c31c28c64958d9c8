import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import type { AppContext } from '../../src/use-cases/app-context';
import {
  deleteAllRecordings,
  deleteRecording,
} from '../../src/use-cases/recordings/delete-recording';
import { saveRecording } from '../../src/use-cases/recordings/save-recording';
import { FakeDevice } from '../fakes/fake-device';
import {
  createDraftRecording,
  describeCards,
  runWithFault,
  startApp,
  type FaultPlan,
} from './app-run';

const CARD_IDS = ['dog', 'cat', 'ball'];

const stepArbitrary = fc.record({
  kind: fc.constantFrom('save', 'save', 'delete', 'deleteAll', 'restart', 'verify', 'damageIndex'),
  cardId: fc.constantFrom(...CARD_IDS),
  plan: fc.option(
    fc.record<FaultPlan>({
      fault: fc.constantFrom('failure', 'kill'),
      step: fc.nat(14),
      length: fc.constantFrom(1, 2, Infinity),
    }),
    { freq: 2 },
  ),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Tracks the recordings that each card may hold. An unconfirmed change allows the old and the new. */
class Simulation {
  private readonly device = new FakeDevice();
  private readonly allowedLabels = new Map(
    CARD_IDS.map((cardId): [string, (string | undefined)[]] => [cardId, [undefined]]),
  );
  private context!: AppContext;
  private captureCount = 0;

  async runStep({ kind, cardId, plan }: Step) {
    vi.advanceTimersByTime(1000);
    if (kind === 'save') {
      this.captureCount += 1;
      const label = `capture-${this.captureCount}`;
      const draft = createDraftRecording(this.device, label);
      this.allowLabel(
        [cardId],
        label,
        await this.run(plan, (c) => saveRecording(c, cardId, draft)),
      );
    } else if (kind === 'delete') {
      this.allowLabel([cardId], undefined, await this.run(plan, (c) => deleteRecording(c, cardId)));
    } else if (kind === 'deleteAll') {
      this.allowLabel(CARD_IDS, undefined, await this.run(plan, deleteAllRecordings));
    } else if (kind === 'damageIndex') {
      this.device.disk.values.set('recordingIndex', '[{"cardId"');
    } else if (kind === 'restart') {
      await this.run(plan, () => this.restart());
    } else {
      await this.verify();
    }
  }

  /** After a clean start, each card holds an allowed recording, and from then on only that one. */
  async verify() {
    await this.restart();
    const cards = describeCards(this.device, this.context);
    for (const cardId of CARD_IDS) {
      expect(this.allowedLabels.get(cardId)).toContain(cards[cardId]?.voice);
      this.allowedLabels.set(cardId, [cards[cardId]?.voice]);
    }
  }

  private async restart() {
    this.device.disk.documentUri = `file:///container-${Date.now()}/Documents/`;
    this.context = await startApp(this.device);
  }

  /** Returns whether the app reported success. */
  private async run(plan: FaultPlan | null, action: (context: AppContext) => Promise<unknown>) {
    const { result, isKilled } = await runWithFault(this.device, plan, () => action(this.context));
    if (isKilled) await this.restart();
    return result === null;
  }

  private allowLabel(cardIds: string[], label: string | undefined, isConfirmed: boolean) {
    for (const cardId of cardIds) {
      const earlierLabels = isConfirmed ? [] : this.allowedLabels.get(cardId)!;
      this.allowedLabels.set(cardId, [...earlierLabels, label]);
    }
  }
}

it('loses no recording, and revives none, in 2,000 random sequences', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  vi.spyOn(console, 'warn').mockReturnValue();
  const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 20, size: 'max' });
  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (steps) => {
      const simulation = new Simulation();
      await simulation.verify();
      for (const step of steps) await simulation.runStep(step);
      await simulation.verify();
    }),
    { seed: 1, numRuns: 2000 },
  );
});
