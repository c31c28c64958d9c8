import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { shadows } from '../../theme/shadows';
import { radius, touchTarget } from '../../theme/spacing';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  color?: string;
  variant?: 'raised' | 'soft' | 'outlined' | 'plain';
  isDisabled?: boolean;
}

export function RoundButton(props: RoundButtonProps): ReactElement {
  const { size = touchTarget.parent, color = colors.text, variant = 'raised' } = props;
  return (
    <Touchable
      aria-label={props.label}
      disabled={props.isDisabled}
      onPress={props.onPress}
      style={[styles.button, styles[variant], { width: size, height: size }]}
    >
      <Icon name={props.icon} size={size / 2} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.full, justifyContent: 'center' },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.control },
  soft: { backgroundColor: colors.accentSoft },
  outlined: { backgroundColor: colors.background, borderColor: colors.border, borderWidth: 1 },
  plain: {},
});
