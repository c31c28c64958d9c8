import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GateChallenge } from '../../hooks/use-gate-challenge';
import { useMessages } from '../../hooks/use-settings';
import { colors } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { Icon } from '../ui/icon';
import { ParentText } from '../ui/parent-text';
import { Touchable } from '../ui/touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  challenge: GateChallenge;
  keyHeight: number;
}

export function Keypad({ challenge, keyHeight }: KeypadProps): ReactElement {
  const { gate } = useMessages();
  const isLockedOut = challenge.lockoutSeconds > 0;
  const keyStyle = [styles.key, { minHeight: keyHeight }];

  const renderDigit = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      aria-label={digit}
      disabled={isLockedOut}
      onPress={() => {
        challenge.appendDigit(digit);
      }}
      style={keyStyle}
    >
      <ParentText variant="display">{digit}</ParentText>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join('')} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable
          aria-label={gate.backspace}
          disabled={isLockedOut}
          onPress={challenge.deleteDigit}
          style={keyStyle}
        >
          <Icon name="backspace-outline" size={26} color={colors.text} />
        </Touchable>
        {renderDigit('0')}
        <Touchable
          aria-label={gate.confirm}
          disabled={isLockedOut}
          onPress={challenge.submitAnswer}
          style={[keyStyle, styles.confirmKey]}
        >
          <Icon name="checkmark" size={28} color={colors.surface} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { alignSelf: 'center', gap: spacing.sm, maxWidth: 420, width: '100%' },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.control + spacing.xs,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'center',
  },
  confirmKey: { backgroundColor: colors.accentStrong, borderColor: colors.accentStrong },
});
