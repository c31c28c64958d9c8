import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { Problem } from '../../domain/problem';
import { useMessages } from '../../hooks/use-settings';
import { colors } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { Icon } from './icon';
import { ParentText } from './parent-text';

const TONE_COLORS = {
  error: { background: colors.destructiveSoft, text: colors.destructive },
  warning: { background: colors.warningSoft, text: colors.warning },
};

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONE_COLORS;
  /** An action below the message. */
  children?: ReactNode;
}

/** An in-place message, which a screen reader announces. */
export function Notice({ message, tone = 'error', children }: NoticeProps): ReactElement {
  const { background, text } = TONE_COLORS[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <Icon name="alert-circle" size={20} color={text} />
      <View style={styles.body}>
        <ParentText role="alert" variant="caption" color={text}>
          {message}
        </ParentText>
        {children}
      </View>
    </View>
  );
}

export function ProblemNotice({ problem }: { problem: Problem | null }): ReactElement | null {
  const { problems } = useMessages();
  return problem && <Notice message={problems[problem]} />;
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  body: { alignItems: 'flex-start', flex: 1 },
});
