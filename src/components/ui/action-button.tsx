import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../theme/colors';
import { radius, spacing, touchTarget } from '../../theme/spacing';
import { Icon, type IconName } from './icon';
import { ParentText } from './parent-text';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { background: colors.accentStrong, text: colors.surface },
  secondary: { background: colors.background, text: colors.text },
  destructive: { background: colors.destructive, text: colors.surface },
  text: { background: 'transparent', text: colors.accentStrong },
};

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isPending?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton(props: ActionButtonProps): ReactElement {
  const { label, icon, variant = 'primary', isDisabled = false, isPending = false } = props;
  const { background, text } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={props.onPress}
      style={[
        styles.button,
        variant === 'text' ? styles.textButton : styles.filledButton,
        { backgroundColor: background },
        props.style,
      ]}
    >
      {isPending && <ActivityIndicator aria-hidden color={text} />}
      {icon && !isPending && <Icon name={icon} size={20} color={text} />}
      <ParentText variant="strong" color={text} isCentered style={styles.label}>
        {label}
      </ParentText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, justifyContent: 'center' },
  filledButton: {
    borderRadius: radius.control,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  textButton: { minHeight: touchTarget.parent, minWidth: touchTarget.parent },
  label: { flexShrink: 1 },
});
