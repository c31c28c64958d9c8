export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Returns the prefix of every message about one field of one card. */
export function describeCardField(cardId: string, field: string): string {
  return `Card "${cardId}", field "${field}"`;
}
