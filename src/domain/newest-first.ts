interface Dated {
  /** ISO 8601 in UTC, which sorts as text. */
  createdAt: string;
}

export function compareNewestFirst(first: Dated, second: Dated): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt < second.createdAt ? 1 : -1;
}
