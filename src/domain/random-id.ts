/** Returns lower-case letters and digits, which are safe in a card id and in a file name. */
export function createRandomId(): string {
  return Date.now().toString(36) + Math.random().toString(36).slice(2, 8);
}
