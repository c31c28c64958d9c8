export const shadows = {
  control: '0 2px 10px rgba(32, 34, 40, 0.06)',
  card: '0 8px 24px rgba(32, 34, 40, 0.08)',
} as const;
