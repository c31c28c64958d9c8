// `npm run monkey` is the long run. MONKEY_SEED and MONKEY_EVENTS override its defaults.
import { Platform } from 'react-native';
import { launchMonkeyApp } from './monkey-app';
import { MonkeyRun } from './monkey-run';
import { reduceRenderingCost } from './rendering-cost';
import { SeededRandom } from './seeded-random';

const DEFAULTS =
  process.env.MONKEY_MODE === 'long'
    ? { seeds: [2], eventCount: 100_000 }
    : { seeds: [2, 3], eventCount: 1250 };
const SEEDS = process.env.MONKEY_SEED ? [Number(process.env.MONKEY_SEED)] : DEFAULTS.seeds;
const EVENT_COUNT = Number(process.env.MONKEY_EVENTS ?? DEFAULTS.eventCount);
const TIMEOUT_MS = 300_000 + EVENT_COUNT * 100;

it.each(SEEDS)(
  `keeps every invariant through ${EVENT_COUNT} random events with seed %i`,
  async (seed) => {
    const startedAt = jest.getRealSystemTime();
    jest.useFakeTimers({ now: new Date('2027-01-01T00:00:00Z') });
    reduceRenderingCost();
    const app = await launchMonkeyApp(seed);
    // A separate sequence, so that the gate's questions are independent of the presses.
    jest.spyOn(Math, 'random').mockImplementation(new SeededRandom(~seed).getFraction);
    const run = new MonkeyRun(app, new SeededRandom(seed));

    await run.sendEvents(EVENT_COUNT);

    const { events, clipsPlayed, gateAttempts, chancePasses } = run.totals;
    const seconds = Math.round((jest.getRealSystemTime() - startedAt) / 1000);
    process.stdout.write(
      `Monkey (${Platform.OS}, seed ${seed}): ${events} events, ${clipsPlayed} clips played, ` +
        `${gateAttempts} gate attempts, ${chancePasses} chance passes, ${seconds} s\n`,
    );
    expect(clipsPlayed).toBeGreaterThan(0);
  },
  TIMEOUT_MS,
);
