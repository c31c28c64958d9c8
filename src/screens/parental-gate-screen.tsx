import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Keypad } from '../components/gate/keypad';
import { IconBadge } from '../components/ui/icon-badge';
import { PageScroll, ParentPage } from '../components/ui/parent-page';
import { ParentText } from '../components/ui/parent-text';
import { RoundButton } from '../components/ui/round-button';
import { useGateChallenge } from '../hooks/use-gate-challenge';
import { useSafeSize } from '../hooks/use-safe-size';
import { useLanguage, useMessages } from '../hooks/use-settings';
import { capitalizeText } from '../i18n/format';
import { spellNumber } from '../i18n/number-words';
import { colors } from '../theme/colors';
import { COMPACT_HEIGHT, radius, spacing } from '../theme/spacing';

interface ParentalGateScreenProps {
  onPass: () => void;
  /** Called on a wrong answer and on Close. */
  onLeave: () => void;
}

export function ParentalGateScreen({ onPass, onLeave }: ParentalGateScreenProps): ReactElement {
  const { common, gate } = useMessages();
  const language = useLanguage();
  const challenge = useGateChallenge(onPass, onLeave);
  const isCompact = useSafeSize().height < COMPACT_HEIGHT;
  const { question, answer, lockoutSeconds } = challenge;
  const isLockedOut = lockoutSeconds > 0;
  const sum = [question.firstAddend, question.secondAddend]
    .map((addend) => spellNumber(addend, language))
    .join(` ${gate.plus} `);

  return (
    <ParentPage header={<RoundButton icon="close" label={common.close} onPress={onLeave} />}>
      <PageScroll style={styles.content}>
        <View style={[styles.prompt, isCompact ? styles.compactPrompt : styles.regularPrompt]}>
          {!isCompact && <IconBadge name={isLockedOut ? 'hourglass' : 'lock-closed'} size={64} />}
          <View>
            <ParentText role="heading" variant="title" isCentered>
              {isLockedOut ? gate.lockoutTitle : gate.title}
            </ParentText>
            <ParentText variant="caption" isCentered>
              {isLockedOut ? gate.formatLockout(lockoutSeconds) : gate.instruction}
            </ParentText>
          </View>
          {!isLockedOut && (
            <>
              <ParentText testID="gate-question" variant="display" isCentered>
                {capitalizeText(sum)}
              </ParentText>
              <View
                accessible
                role="status"
                aria-label={gate.formatAnswer(answer)}
                style={styles.answer}
              >
                <ParentText variant="display">{answer}</ParentText>
              </View>
            </>
          )}
        </View>
        <Keypad challenge={challenge} keyHeight={isCompact ? 52 : 66} />
      </PageScroll>
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  prompt: { alignItems: 'center', justifyContent: 'center' },
  compactPrompt: { flexGrow: 1, gap: spacing.sm },
  regularPrompt: { gap: spacing.lg, minHeight: 290 },
  answer: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.accent,
    borderRadius: radius.control,
    borderWidth: 2,
    justifyContent: 'center',
    minHeight: 58,
    minWidth: 130,
    paddingHorizontal: spacing.md,
  },
});
