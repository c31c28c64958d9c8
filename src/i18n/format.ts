export function formatSeconds(durationMs: number): string {
  return (durationMs / 1000).toFixed(1);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
