import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChildText } from '../components/ui/child-text';
import { IconBadge } from '../components/ui/icon-badge';
import { ParentText } from '../components/ui/parent-text';
import { Touchable } from '../components/ui/touchable';
import { useMessages } from '../hooks/use-settings';
import { colors } from '../theme/colors';
import { spacing } from '../theme/spacing';

/** Replaces a screen whose render threw. A child who cannot read presses the house. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { error } = useMessages();
  const handlePress = (): void => {
    if (router.canDismiss()) router.dismissTo('/');
    else void retry();
  };
  return (
    <View style={styles.screen}>
      <ChildText fontSize={48}>{error.title}</ChildText>
      <Touchable aria-label={error.goHome} onPress={handlePress} style={styles.button}>
        <IconBadge
          isRound
          name="home"
          size={132}
          color={colors.surface}
          backgroundColor={colors.accentStrong}
        />
        <ParentText variant="strong" color={colors.accentStrong}>
          {error.goHome}
        </ParentText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    alignItems: 'center',
    backgroundColor: colors.background,
    flex: 1,
    gap: spacing.xl,
    justifyContent: 'center',
  },
  button: { alignItems: 'center', gap: spacing.lg },
});
