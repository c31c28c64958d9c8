import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radius, spacing, touchTarget } from '../../theme/spacing';
import { ParentText } from './parent-text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** The only row of a `RowGroup`. */
export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.control}>
      {props.values.map((value) => {
        const isSelected = value === props.selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              props.onSelect(value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <ParentText
              variant={isSelected ? 'strong' : 'body'}
              color={isSelected ? colors.accentStrong : colors.textSecondary}
            >
              {props.getLabel(value)}
            </ParentText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  segment: {
    alignItems: 'center',
    borderRadius: radius.control - spacing.xs,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: touchTarget.parent,
    minWidth: '30%',
    paddingHorizontal: spacing.xs,
  },
  selected: { backgroundColor: colors.accentSoft },
});
