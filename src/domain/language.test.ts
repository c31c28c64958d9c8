import { expect, it } from 'vitest';
import { resolveLanguage } from './language';

it.each([
  ['es', 'es'],
  ['es-419', 'es'],
  ['ES_mx', 'es'],
  ['en-ES', 'en'],
  ['est', 'en'],
  ['', 'en'],
])('resolves the tag "%s" to %s', (languageTag, expected) => {
  expect(resolveLanguage(languageTag)).toBe(expected);
});
