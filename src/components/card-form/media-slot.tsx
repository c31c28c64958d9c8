import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { ParentText } from '../ui/parent-text';
import { Touchable } from '../ui/touchable';

interface MediaSlotProps {
  label: string;
  isFilled: boolean;
  hasError: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** The button for the photo or the voice of a new card. It is dashed until it has one. */
export function MediaSlot(props: MediaSlotProps): ReactElement {
  return (
    <Touchable
      aria-label={props.label}
      onPress={props.onPress}
      style={[styles.slot, props.isFilled && styles.filled, props.hasError && styles.invalid]}
    >
      <View style={styles.content}>{props.children}</View>
      <ParentText variant="strong" color={colors.accentStrong} isCentered>
        {props.label}
      </ParentText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: {
    backgroundColor: colors.surface,
    borderColor: colors.accent,
    borderRadius: radius.tile,
    borderStyle: 'dashed',
    borderWidth: 1.5,
    flex: 1,
    gap: spacing.sm,
    padding: spacing.md,
  },
  filled: { borderColor: colors.border, borderStyle: 'solid' },
  invalid: { borderColor: colors.destructive },
  content: { alignItems: 'center', gap: spacing.xs, height: 110, justifyContent: 'center' },
});
