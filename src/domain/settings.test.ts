import { describe, expect, it } from 'vitest';
import { parseSettings } from './settings';

const DEFAULTS = {
  language: 'en',
  voiceOn: true,
  animalSoundOn: true,
  effectsOn: true,
  flipSoundOn: true,
  autoForward: false,
  autoForwardSec: 6,
  showRecordButton: false,
};

describe('parseSettings', () => {
  it.each([[undefined], [null], [7], ['text'], [[]], [{}]])('gives defaults for %j', (value) => {
    expect(parseSettings(value, 'en')).toEqual(DEFAULTS);
  });

  it('replaces only the invalid fields', () => {
    const stored = { language: 'fr', voiceOn: 'no', effectsOn: false, autoForwardSec: 9 };
    expect(parseSettings(stored, 'es')).toEqual({
      ...DEFAULTS,
      language: 'es',
      effectsOn: false,
      autoForwardSec: 9,
    });
  });

  it.each([2, 16, 4.5, '5', null])('replaces the interval %j', (autoForwardSec) => {
    expect(parseSettings({ autoForwardSec }, 'en').autoForwardSec).toBe(6);
  });

  it.each([3, 15])('keeps the interval %i', (autoForwardSec) => {
    expect(parseSettings({ autoForwardSec }, 'en').autoForwardSec).toBe(autoForwardSec);
  });
});
