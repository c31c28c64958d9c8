import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getCardWord, type LibraryCard } from '../../domain/library-card';
import { useDeckTitles } from '../../hooks/use-deck-titles';
import { useLanguage, useMessages } from '../../hooks/use-settings';
import { formatSeconds } from '../../i18n/format';
import { colors } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { CardPhoto } from '../card/photo-frame';
import { RoundButton } from '../ui/round-button';
import { RowContent } from '../ui/row-content';

interface RecordingRowProps {
  card: LibraryCard;
  durationMs: number;
  isPlaying: boolean;
  onPlay: (card: LibraryCard) => void;
  onStop: () => void;
  onDelete: (card: LibraryCard) => void;
}

export const RecordingRow = memo(function RecordingRow(props: RecordingRowProps): ReactElement {
  const { card, durationMs, isPlaying } = props;
  const { common } = useMessages();
  const word = getCardWord(card, useLanguage());
  const deckTitle = useDeckTitles()(card.deckId);
  return (
    <RowContent
      isLabelStrong
      label={word}
      detail={durationMs > 0 ? `${deckTitle} · ${formatSeconds(durationMs)}\u00A0s` : deckTitle}
      leading={<CardPhoto card={card} style={styles.thumbnail} />}
    >
      <RoundButton
        variant="soft"
        icon={isPlaying ? 'stop' : 'play'}
        label={`${isPlaying ? common.stop : common.play} ${word}`}
        color={colors.accentStrong}
        onPress={() => {
          if (isPlaying) props.onStop();
          else props.onPlay(card);
        }}
      />
      <RoundButton
        variant="plain"
        icon="trash-outline"
        label={`${common.delete} ${word}`}
        color={colors.textSecondary}
        onPress={() => {
          props.onDelete(card);
        }}
      />
    </RowContent>
  );
});

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radius.control, height: 52, marginVertical: spacing.sm, width: 52 },
});
