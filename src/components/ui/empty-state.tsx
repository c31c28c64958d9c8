import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { ActionButton } from './action-button';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import { ParentText } from './parent-text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body: string;
  actionLabel: string;
  onAction: () => void;
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge isRound name={props.icon} size={88} />
      <ParentText role="heading" variant="title" isCentered style={styles.title}>
        {props.title}
      </ParentText>
      <ParentText color={colors.textSecondary} isCentered>
        {props.body}
      </ParentText>
      <ActionButton label={props.actionLabel} onPress={props.onAction} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    maxWidth: 360,
    paddingBottom: 3 * spacing.xxl,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    width: '100%',
  },
  title: { marginTop: spacing.md },
  action: { alignSelf: 'stretch', marginTop: spacing.md },
});
