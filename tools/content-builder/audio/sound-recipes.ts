import { createSilence, SAMPLE_RATE, type Samples } from './samples';

export const RECIPE_NAMES = ['ball', 'clock', 'flip'] as const;

export type RecipeName = (typeof RECIPE_NAMES)[number];

/** One exponentially decaying sine wave of a struck object. */
type Mode = [frequencyHz: number, amplitude: number, decaySeconds: number];

interface Strike {
  startSeconds: number;
  amplitude: number;
  modes: Mode[];
}

interface Recipe {
  durationSeconds: number;
  attackSeconds: number;
  strikes: Strike[];
}

// The upper modes carry the bounce on a phone's speaker, which plays little below 400 Hz.
const BALL_MODES: Mode[] = [
  [130, 1, 0.035],
  [235, 0.8, 0.03],
  [420, 0.6, 0.022],
  [690, 0.4, 0.015],
  [960, 0.25, 0.06],
  [1540, 0.14, 0.045],
  [2080, 0.07, 0.03],
];
const BALL_RESTITUTION = 0.76;
const BALL_REST_SECONDS = 2.1;

function createClockModes(frequencyHz: number): Mode[] {
  return [
    [frequencyHz, 1, 0.016],
    [frequencyHz * 1.63, 0.6, 0.01],
    [frequencyHz * 2.71, 0.45, 0.006],
    [frequencyHz * 4.37, 0.3, 0.003],
  ];
}

function createNoteModes(frequencyHz: number): Mode[] {
  return [
    [frequencyHz, 1, 0.04],
    [frequencyHz * 2, 0.12, 0.02],
  ];
}

const RECIPES: Record<RecipeName, Recipe> = {
  ball: {
    durationSeconds: 2.2,
    attackSeconds: 0.001,
    strikes: Array.from({ length: 9 }, (_, index) => ({
      startSeconds: BALL_REST_SECONDS * (1 - BALL_RESTITUTION ** index),
      amplitude: BALL_RESTITUTION ** index,
      modes: BALL_MODES,
    })),
  },
  clock: {
    durationSeconds: 2.4,
    attackSeconds: 0.0003,
    strikes: Array.from({ length: 6 }, (_, index) => ({
      startSeconds: index * 0.45,
      amplitude: 1,
      modes: createClockModes(index % 2 === 0 ? 1250 : 880),
    })),
  },
  flip: {
    durationSeconds: 0.27,
    attackSeconds: 0.008,
    // E5, then A5.
    strikes: [
      { startSeconds: 0, amplitude: 0.8, modes: createNoteModes(659.26) },
      { startSeconds: 0.08, amplitude: 1, modes: createNoteModes(880) },
    ],
  },
};

function renderStrike(strike: Strike, attackSeconds: number, seconds: number): number {
  const elapsedSeconds = seconds - strike.startSeconds;
  if (elapsedSeconds < 0) return 0;
  const value = strike.modes.reduce((sum, [frequencyHz, amplitude, decaySeconds]) => {
    const envelope = amplitude * Math.exp(-elapsedSeconds / decaySeconds);
    return sum + envelope * Math.sin(2 * Math.PI * frequencyHz * elapsedSeconds);
  }, 0);
  return value * strike.amplitude * Math.min(1, elapsedSeconds / attackSeconds);
}

/** Renders a recipe by modal synthesis. The result is not yet leveled. */
export function synthesizeSound(name: RecipeName): Samples {
  const { durationSeconds, attackSeconds, strikes } = RECIPES[name];
  return createSilence(durationSeconds).map((_, index) =>
    strikes.reduce(
      (sum, strike) => sum + renderStrike(strike, attackSeconds, index / SAMPLE_RATE),
      0,
    ),
  );
}
