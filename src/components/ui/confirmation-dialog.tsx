import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useIsGateOpen } from '../../hooks/use-gate-lock';
import { useMessages } from '../../hooks/use-settings';
import { colors } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { ActionButton } from './action-button';
import { ParentText } from './parent-text';

interface ConfirmationDialogProps {
  title: string;
  body: string;
  /** Defaults to "Delete". */
  confirmLabel?: string;
  onConfirm: () => void;
  /** Called on both answers, before `onConfirm`. */
  onClose: () => void;
}

/** Asks before a deletion. Render it only while the question is open. */
export function ConfirmationDialog(props: ConfirmationDialogProps): ReactElement {
  const { common } = useMessages();
  // A modal has its own window, which the parental gate cannot cover.
  const isGateOpen = useIsGateOpen();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      animationType="fade"
      visible={isGateOpen}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.content}>
        <View testID="confirmation-dialog" style={styles.dialog}>
          <ParentText role="heading" variant="title">
            {props.title}
          </ParentText>
          <ParentText color={colors.textSecondary}>{props.body}</ParentText>
          <View style={styles.actions}>
            <ActionButton
              variant="secondary"
              label={common.cancel}
              onPress={props.onClose}
              style={styles.action}
            />
            <ActionButton
              variant="destructive"
              label={props.confirmLabel ?? common.delete}
              onPress={() => {
                props.onClose();
                props.onConfirm();
              }}
              style={styles.action}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  content: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  dialog: {
    backgroundColor: colors.surface,
    borderRadius: radius.tile,
    gap: spacing.sm,
    maxWidth: 360,
    padding: 20,
    width: '100%',
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.sm },
  action: { flexGrow: 1 },
});
