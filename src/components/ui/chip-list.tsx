import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { radius, spacing, touchTarget } from '../../theme/spacing';
import { ParentText } from './parent-text';
import { Touchable } from './touchable';

interface ChipListProps<Item> {
  label: string;
  items: readonly Item[];
  getLabel: (item: Item) => string;
  isSelected: (item: Item) => boolean;
  isDisabled?: boolean;
  onSelect: (item: Item) => void;
}

/** A row of choices that scrolls to the edges of the page. */
export function ChipList<Item>(props: ChipListProps<Item>): ReactElement {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      role="radiogroup"
      aria-label={props.label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {props.items.map((item) => {
        const label = props.getLabel(item);
        const isSelected = props.isSelected(item);
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            disabled={props.isDisabled}
            onPress={() => {
              props.onSelect(item);
            }}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <ParentText color={isSelected ? colors.surface : colors.text}>{label}</ParentText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.full,
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: touchTarget.parent,
    paddingHorizontal: spacing.lg,
  },
  selected: { backgroundColor: colors.accentStrong, borderColor: colors.accentStrong },
});
