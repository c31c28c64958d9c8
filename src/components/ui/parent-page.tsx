import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useScreenNavigation } from '../../hooks/use-screen-navigation';
import { useMessages } from '../../hooks/use-settings';
import { colors } from '../../theme/colors';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/spacing';
import { ParentText } from './parent-text';
import { RoundButton } from './round-button';
import { SafeArea } from './safe-area';

interface ParentPageProps {
  header: ReactNode;
  /** Stays in view below the content: the main action, or a message. */
  footer?: ReactNode;
  /** A `PageScroll`, or a list with `pageContentStyle`. */
  children: ReactNode;
}

export function ParentPage({ header, footer, children }: ParentPageProps): ReactElement {
  return (
    <SafeArea backgroundColor={colors.background}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <View style={[styles.column, styles.header]}>{header}</View>
        {children}
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeArea>
  );
}

interface PageHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function PageHeader({ title, trailing }: PageHeaderProps): ReactElement {
  const { common } = useMessages();
  const { goBack } = useScreenNavigation();
  return (
    <View style={styles.titleRow}>
      <RoundButton icon="chevron-back" label={common.back} onPress={goBack} />
      <ParentText role="heading" variant="title" style={styles.title}>
        {title}
      </ParentText>
      {trailing}
    </View>
  );
}

interface PageScrollProps {
  style?: ViewStyle;
  children: ReactNode;
}

export function PageScroll({ style, children }: PageScrollProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageContentStyle, styles.scrollContent, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: {
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.lg,
    width: '100%',
  },
  header: { gap: spacing.md, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingBottom: spacing.lg, paddingTop: spacing.sm },
  content: { flexGrow: 1, paddingBottom: spacing.lg, paddingTop: spacing.sm },
  scrollContent: { gap: spacing.lg },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
});

export const pageContentStyle = [styles.column, styles.content];
