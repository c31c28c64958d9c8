// zod 4's main entry is 0.5 MB more bytecode, mostly locales, and Metro does not tree-shake.
import { z } from 'zod/v3';
import { LANGUAGES, type Language } from './language';

export const MIN_AUTO_FORWARD_SEC = 3;
export const MAX_AUTO_FORWARD_SEC = 15;

export interface Settings {
  language: Language;
  voiceOn: boolean;
  animalSoundOn: boolean;
  effectsOn: boolean;
  flipSoundOn: boolean;
  autoForward: boolean;
  autoForwardSec: number;
  showRecordButton: boolean;
}

/** Returns valid settings for any `value`: each missing or invalid field takes its default. */
export function parseSettings(value: unknown, defaultLanguage: Language): Settings {
  const schema = z.object({
    language: z.enum(LANGUAGES).catch(defaultLanguage),
    voiceOn: z.boolean().catch(true),
    animalSoundOn: z.boolean().catch(true),
    effectsOn: z.boolean().catch(true),
    flipSoundOn: z.boolean().catch(true),
    autoForward: z.boolean().catch(false),
    autoForwardSec: z.number().int().min(MIN_AUTO_FORWARD_SEC).max(MAX_AUTO_FORWARD_SEC).catch(6),
    showRecordButton: z.boolean().catch(false),
  });
  return schema.safeParse(value).data ?? schema.parse({});
}

export function stepAutoForwardSec(settings: Settings, deltaSec: number): Settings {
  const seconds = Math.max(MIN_AUTO_FORWARD_SEC, settings.autoForwardSec + deltaSec);
  return { ...settings, autoForwardSec: Math.min(MAX_AUTO_FORWARD_SEC, seconds) };
}
