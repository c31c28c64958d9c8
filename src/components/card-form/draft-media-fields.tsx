import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { AddCardForm } from '../../hooks/use-add-card-form';
import { useScreenNavigation } from '../../hooks/use-screen-navigation';
import { useMessages } from '../../hooks/use-settings';
import { formatSeconds } from '../../i18n/format';
import { colors } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { RecordingIndicator } from '../card/card-badges';
import { PhotoFrame } from '../card/photo-frame';
import { IconBadge } from '../ui/icon-badge';
import { ParentText } from '../ui/parent-text';
import { MediaSlot } from './media-slot';

export function DraftMediaFields({ form }: { form: AddCardForm }): ReactElement {
  const { card, cardForm, viewer } = useMessages();
  const { openScreen } = useScreenNavigation();
  const { photo, recording } = form.draft;

  const renderPhoto = (): ReactElement => {
    if (form.isPickingPhoto) return <ActivityIndicator aria-hidden color={colors.accentStrong} />;
    if (!photo) return <IconBadge isRound name="image-outline" size={64} />;
    return <PhotoFrame appearance={form.appearance} style={styles.photo} />;
  };

  return (
    <View style={styles.row}>
      <MediaSlot
        label={photo ? card.changePhoto : cardForm.choosePhoto}
        isFilled={photo !== null}
        hasError={form.hasSubmitted && !photo}
        onPress={form.pickPhoto}
      >
        {renderPhoto()}
      </MediaSlot>
      <MediaSlot
        label={recording ? card.recordAgain : viewer.record}
        isFilled={recording !== null}
        hasError={form.hasSubmitted && !recording}
        onPress={() => {
          openScreen('/settings/add-card/record');
        }}
      >
        {recording ? (
          <>
            <RecordingIndicator size={60} />
            <ParentText variant="caption">{`${formatSeconds(recording.durationMs)} s`}</ParentText>
          </>
        ) : (
          <IconBadge isRound name="mic-outline" size={64} />
        )}
      </MediaSlot>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  photo: { borderRadius: radius.control, height: 110, width: 88 },
});
