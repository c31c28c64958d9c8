import { z } from 'zod/v3';
import { CUSTOMIZABLE_DECK_IDS, type CustomCard } from '../../domain/custom-card';
import type { StoredPhoto } from '../../domain/photo';
import { getRecordingPath, type VoiceRecording } from '../../domain/recording';

// The formats of docs/storage.md. An invalid entry is skipped and the others are kept.

const cardIdSchema = z.string().regex(/^[a-z0-9-]+$/);

const recordingSchema = z
  .object({
    cardId: cardIdSchema,
    fileUri: z.string(),
    durationMs: z.number().nonnegative(),
    createdAt: z.string().datetime(),
  })
  .refine((recording) => recording.fileUri === getRecordingPath(recording.cardId));

const photoSchema = z.object({
  path: z.string().regex(/^photos\/[\w.-]+\.webp$/),
  width: z.number().positive(),
  height: z.number().positive(),
});

const customCardSchema = z
  .object({
    id: cardIdSchema,
    deckId: z.enum(CUSTOMIZABLE_DECK_IDS),
    wordEn: z.string(),
    wordEs: z.string(),
    photo: photoSchema,
    createdAt: z.string().datetime(),
  })
  .refine((card) => card.wordEn !== '' || card.wordEs !== '');

const objectSchema = z.record(z.string(), z.unknown()).catch({});

export function parseRecordingIndex(json: unknown): VoiceRecording[] {
  return parseEntries(json, recordingSchema);
}

export function parseHiddenCardIds(json: unknown): string[] {
  return parseEntries(json, cardIdSchema);
}

export function parsePhotoOverrides(json: unknown): Record<string, StoredPhoto> {
  const entries = Object.entries(objectSchema.parse(json));
  return Object.fromEntries(parseEntries(entries, z.tuple([cardIdSchema, photoSchema])));
}

export function parseCustomCard(json: unknown): CustomCard | null {
  return customCardSchema.safeParse(json).data ?? null;
}

function parseEntries<Entry>(json: unknown, schema: z.ZodType<Entry>): Entry[] {
  if (!Array.isArray(json)) return [];
  return json.flatMap((entry) => {
    const result = schema.safeParse(entry);
    return result.success ? [result.data] : [];
  });
}
