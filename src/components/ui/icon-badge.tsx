import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { Icon, type IconName } from './icon';

interface IconBadgeProps {
  name: IconName;
  size: number;
  color?: string;
  backgroundColor?: string;
  isRound?: boolean;
}

/** An icon on a tinted square or circle. */
export function IconBadge(props: IconBadgeProps): ReactElement {
  const { name, size, color = colors.accentStrong, backgroundColor = colors.accentSoft } = props;
  const borderRadius = size * (props.isRound ? 0.5 : 0.28);
  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
