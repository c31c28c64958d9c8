import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { ActionButton } from '../ui/action-button';
import { ParentText } from '../ui/parent-text';

interface RecorderHeaderProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
  trailing?: ReactNode;
}

export function RecorderHeader(props: RecorderHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={[styles.side, styles.leading]}>
        <ActionButton variant="text" label={props.closeLabel} onPress={props.onClose} />
      </View>
      <ParentText role="heading" variant="title" isCentered style={styles.title}>
        {props.title}
      </ParentText>
      <View style={[styles.side, styles.trailing]}>{props.trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'space-between',
  },
  // Equal sides center the title, until large text needs the room.
  side: { minWidth: 76 },
  leading: { alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
  title: { flexShrink: 1 },
});
