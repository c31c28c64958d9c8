import { z } from 'zod';

import { photoFieldSchema } from './photo';

const slugSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected a kebab-case slug');
const wordSchema = z.string().regex(/^\S(.*\S)?$/, 'expected text without surrounding whitespace');
const perLanguageSchema = z.strictObject({ en: z.string().optional(), es: z.string().optional() });

const baseFields = {
  id: slugSchema,
  wordEn: wordSchema,
  wordEs: wordSchema,
  /** CMU phonemes for English, a respelling for Spanish. */
  pronunciation: perLanguageSchema.optional(),
  /** Project-relative paths of recordings that replace the synthetic voice. */
  recording: perLanguageSchema.optional(),
};

export const wordCardSchema = z.strictObject({
  ...baseFields,
  photo: photoFieldSchema,
  /** A key of content/sounds.json. */
  sound: slugSchema.optional(),
  /** The number that a card of the Numbers deck shows. */
  value: z.int().min(1).max(10).optional(),
  /** Marks a subject that few children under five know. Such cards end their deck. */
  obscure: z.boolean().optional(),
});

const hintSchema = z
  .strictObject({
    word: wordSchema,
    photo: photoFieldSchema.optional(),
    /** The id of the card whose photo the hint reuses. */
    photoOf: slugSchema.optional(),
  })
  .refine((hint) => (hint.photo === undefined) !== (hint.photoOf === undefined), {
    error: 'expected exactly one of "photo" and "photoOf"',
  });

export const letterCardSchema = z.strictObject({
  ...baseFields,
  /** `en` is absent on a letter that the English alphabet lacks. */
  hint: z.strictObject({ en: hintSchema.optional(), es: hintSchema }),
  hintPronunciation: perLanguageSchema.optional(),
});

export type WordCardEntry = z.infer<typeof wordCardSchema>;
export type LetterCardEntry = z.infer<typeof letterCardSchema>;
