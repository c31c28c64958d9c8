import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { RECIPE_NAMES } from './sound-recipes';

const soundSourceSchema = z.strictObject({
  /** A Debian package. Without it, `path` is relative to the repository root. */
  package: z.string().min(1).optional(),
  path: z.string().min(1),
  author: z.string().min(1).nullable(),
  /** SPDX identifier. */
  license: z.string().min(1),
});

const recordedSoundSchema = z.strictObject({
  kind: z.enum(['animal', 'effect']),
  source: soundSourceSchema,
  trim: z
    .strictObject({ startSeconds: z.number().nonnegative(), endSeconds: z.number() })
    .refine((trim) => trim.endSeconds > trim.startSeconds, 'endSeconds must exceed startSeconds')
    .optional(),
  /** Plays a very short call `count` times. */
  repeat: z.strictObject({ count: z.int().min(2), gapSeconds: z.number().positive() }).optional(),
});

const synthesizedSoundSchema = z.strictObject({
  kind: z.literal('effect'),
  recipe: z.enum(RECIPE_NAMES),
});

export type SoundSource = z.infer<typeof soundSourceSchema>;
export type RecordedSound = z.infer<typeof recordedSoundSchema>;
export type SoundEntry = RecordedSound | z.infer<typeof synthesizedSoundSchema>;

export function parseSoundEntry(soundId: string, value: object): SoundEntry {
  // A union would report "Invalid input" instead of the field at fault.
  const schema = 'recipe' in value ? synthesizedSoundSchema : recordedSoundSchema;
  const result = schema.safeParse(value);
  if (!result.success) throw new Error(`Sound "${soundId}": ${z.prettifyError(result.error)}`);
  return result.data;
}

/** Reads and validates the sound list at `soundsPath`, keyed by sound id. */
export function loadSoundEntries(soundsPath: string): Record<string, SoundEntry> {
  const json: unknown = JSON.parse(readFileSync(soundsPath, 'utf8'));
  const values = z.record(z.string(), z.looseObject({})).parse(json);
  return Object.fromEntries(
    Object.entries(values).map(([soundId, value]) => [soundId, parseSoundEntry(soundId, value)]),
  );
}
