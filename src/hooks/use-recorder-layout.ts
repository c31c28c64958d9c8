import { useWindowDimensions } from 'react-native';
import { COMPACT_HEIGHT } from '../theme/spacing';
import { useSafeSize } from './use-safe-size';

const MIN_CARD_HEIGHT = 104;
const MAX_CARD_HEIGHT = 600;
/** How much of the reserved height is text, which grows with the system's text scale. */
const TEXT_HEIGHT = 150;

/** `reservedHeight` is what the page needs for everything but the card. */
const COMPACT = { reservedHeight: 444, meterHeight: 32, recordButtonSize: 60 };
const REGULAR = { reservedHeight: 490, meterHeight: 52, recordButtonSize: 84 };

export interface RecorderLayout {
  cardHeight: number;
  meterHeight: number;
  recordButtonSize: number;
}

/** Gives the card the height that the controls and the message leave. */
export function useRecorderLayout(): RecorderLayout {
  const { height } = useSafeSize();
  const { fontScale } = useWindowDimensions();
  const { reservedHeight, ...sizes } = height < COMPACT_HEIGHT ? COMPACT : REGULAR;
  const freeHeight = height - reservedHeight - (fontScale - 1) * TEXT_HEIGHT;
  return { ...sizes, cardHeight: Math.max(MIN_CARD_HEIGHT, Math.min(MAX_CARD_HEIGHT, freeHeight)) };
}
