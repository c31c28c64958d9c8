import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_AUTO_FORWARD_SEC, MIN_AUTO_FORWARD_SEC } from '../../domain/settings';
import { useMessages } from '../../hooks/use-settings';
import { IconBadge } from '../ui/icon-badge';
import { ParentText } from '../ui/parent-text';
import { RoundButton } from '../ui/round-button';
import { ROW_ICON_SIZE, RowContent } from '../ui/row-content';

interface IntervalRowProps {
  seconds: number;
  onStep: (deltaSec: number) => void;
}

export function IntervalRow({ seconds, onStep }: IntervalRowProps): ReactElement {
  const { settings } = useMessages();
  return (
    <RowContent
      label={settings.interval}
      leading={<IconBadge name="timer-outline" size={ROW_ICON_SIZE} />}
    >
      <RoundButton
        variant="outlined"
        icon="remove"
        label={settings.decreaseInterval}
        isDisabled={seconds <= MIN_AUTO_FORWARD_SEC}
        onPress={() => {
          onStep(-1);
        }}
      />
      <ParentText aria-live="polite" variant="strong" isCentered style={styles.value}>
        {`${seconds} s`}
      </ParentText>
      <RoundButton
        variant="outlined"
        icon="add"
        label={settings.increaseInterval}
        isDisabled={seconds >= MAX_AUTO_FORWARD_SEC}
        onPress={() => {
          onStep(1);
        }}
      />
    </RowContent>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 36 },
});
