import { expect, it } from 'vitest';
import { colors } from './colors';
import { deckColors } from './deck-colors';

/** WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

it.each([
  [colors.textSecondary, colors.background],
  [colors.accentStrong, colors.accentSoft],
  [colors.accentStrong, colors.destructiveSoft],
  [colors.destructive, colors.destructiveSoft],
  [colors.warning, colors.warningSoft],
  ...Object.values(deckColors).map(({ text }) => [text, colors.surface]),
])('gives %s on %s a contrast of at least 4.5', (dark, light) => {
  const contrast = (calculateLuminance(light!) + 0.05) / (calculateLuminance(dark!) + 0.05);
  expect(contrast).toBeGreaterThanOrEqual(4.5);
});
