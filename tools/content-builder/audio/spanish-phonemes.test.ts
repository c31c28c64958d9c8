import { describe, expect, it } from 'vitest';

import { listPhones } from './pronunciation';
import { transcribeSpanish } from './spanish-phonemes';

/** Formats a transcription with `.` between syllables and `'` before a stressed one. */
function formatTranscription(text: string): string {
  const words = transcribeSpanish(text).map((syllables) =>
    syllables.map(({ phones, isStressed }) => (isStressed ? "'" : '') + phones.join('')).join('.'),
  );
  return words.join(' ').replaceAll('1', '');
}

describe('transcribeSpanish', () => {
  it.each([
    ['reads z as s', 'taza', "'ta.sa"],
    ['reads c before e or i as s', 'cine', "'si.ne"],
    ['reads c elsewhere as k', 'coco', "'ko.ko"],
    ['reads sc before i as one s', 'piscina', "pi.'si.na"],
    ['drops the u of qu', 'queso', "'ke.so"],
    ['drops the u of gui', 'guitarra', "gi.'ta.rra"],
    ['keeps the u of güi', 'pingüino', "pin.'gwi.no"],
    ['reads j as the velar fricative', 'reloj', "rre.'lox"],
    ['reads g before i as the velar fricative', 'girasol', "xi.ra.'sol"],
    ['reads ll as a glide', 'silla', "'si.ja"],
    ['reads y before a vowel as a glide', 'payaso', "pa.'ja.so"],
    ['reads v as b', 'vaca', "'ba.ka"],
    ['reads ñ as a palatal nasal', 'piña', "'pi.Ja"],
    ['reads n before v as m', 'invierno', "im.'bjer.no"],
    ['drops h', 'huevo', "'we.bo"],
    ['reads an initial x as s', 'xilófono', "si.'lo.fo.no"],
    ['reads any other x as ks', 'taxi', "'tak.si"],
    ['trills an initial r', 'rana', "'rra.na"],
    ['trills r after n', 'sonrisa', "son.'rri.sa"],
    ['taps r between vowels', 'pera', "'pe.ra"],
    ['keeps ch in one syllable', 'leche', "'le.tSe"],
    ['keeps a stop and a liquid in one syllable', 'cebra', "'se.bra"],
    ['splits other consonant clusters', 'estrella', "es.'tre.ja"],
    ['splits two strong vowels', 'koala', "ko.'a.la"],
    ['splits an accented weak vowel from its neighbor', 'maíz', "ma.'is"],
    ['keeps a falling diphthong in one syllable', 'flauta', "'flaw.ta"],
    ['makes the first vowel of ui the glide', 'buitre', "'bwi.tre"],
    ['keeps a triphthong in one syllable', 'buey', "'bwej"],
    ['stresses the accented syllable', 'pájaro', "'pa.xa.ro"],
    ['stresses the penultimate syllable before a final s', 'uvas', "'u.bas"],
    ['stresses the last syllable before another consonant', 'tambor', "tam.'bor"],
    ['stresses the last syllable before a final y', 'carey', "ka.'rej"],
    ['leaves a preposition unstressed', 'osito de peluche', "o.'si.to de pe.'lu.tSe"],
    ['stresses the letter name "de"', 'de', "'de"],
    ['ignores case', 'Tierra', "'tje.rra"],
    ['accepts a combining accent', 'leo\u0301n', "le.'on"],
  ])('%s', (_, text, expected) => {
    expect(formatTranscription(text)).toBe(expected);
  });

  it('uses full vowels in unstressed syllables', () => {
    expect(listPhones(transcribeSpanish('oveja'))).toEqual(['o1', 'b', 'e1', 'x', 'a1']);
  });

  it('rejects a character that Spanish does not use', () => {
    expect(() => transcribeSpanish('3d')).toThrow('unsupported character "3"');
  });

  it('rejects a word without a vowel', () => {
    expect(() => transcribeSpanish('tv')).toThrow('"tv" has no vowel');
  });
});
