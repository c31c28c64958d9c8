import type { Language } from '../../../src/domain/language';
import type { MinVowelSeconds } from './timed-phone';

export interface Voice {
  /** Scheme that selects the voice in Festival. */
  festivalSetup: string;
  modelPath: string;
  /** An ffmpeg filter chain that removes the model's hum and brightens its consonants. */
  equalizer: string;
  /** The models were trained on sentences, and make some vowels of a single word too short. */
  minVowelSeconds: MinVowelSeconds;
  /** Whether the model's own pitch is replaced with a rise and a fall. */
  isMonotone: boolean;
}

const VOICES_DIRECTORY = '/usr/share/festival/voices';

export const VOICES: Record<Language, Voice> = {
  en: {
    festivalSetup: '(voice_cmu_us_slt_arctic_hts)',
    modelPath: `${VOICES_DIRECTORY}/us/cmu_us_slt_arctic_hts/hts/cmu_us_slt_arctic_hts.htsvoice`,
    equalizer: 'highpass=f=90,bass=g=-6:f=300,treble=g=9:f=2000',
    minVowelSeconds: { stressed: 0.14, unstressed: 0.06, monosyllabic: 0.16 },
    isMonotone: true,
  },
  es: {
    // A Catalan voice that is given Spanish phones, so the Catalan post-lexical rules are off.
    festivalSetup: '(voice_upc_ca_ona_hts) (set! postlex_rules_hooks nil)',
    modelPath: `${VOICES_DIRECTORY}/catalan/upc_ca_ona_hts/hts/upc_ca_ona.htsvoice`,
    equalizer: 'highpass=f=90,bass=g=-6:f=300,treble=g=4:f=2000',
    minVowelSeconds: { stressed: 0, unstressed: 0, monosyllabic: 0.2 },
    isMonotone: false,
  },
};
