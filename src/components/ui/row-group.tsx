import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { ParentText } from './parent-text';

interface RowGroupProps {
  title?: string;
  hint?: string;
  children: ReactNode;
}

export function RowGroup({ title, hint, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle title={title} />}
      <View>
        {rows.map((row, index) => (
          <GroupedRow key={row.key} index={index} rowCount={rows.length}>
            {row}
          </GroupedRow>
        ))}
      </View>
      {hint !== undefined && (
        <ParentText variant="caption" style={styles.inset}>
          {hint}
        </ParentText>
      )}
    </View>
  );
}

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <ParentText role="heading" variant="strong" style={styles.inset}>
      {title}
    </ParentText>
  );
}

interface GroupedRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Draws one row's share of a white group, so that a virtualized list can look like a group. */
export function GroupedRow({ index, rowCount, children }: GroupedRowProps): ReactElement {
  return (
    <View style={[styles.row, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: 0,
    borderWidth: 1,
  },
  first: {
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
    borderTopWidth: 1,
  },
  last: { borderBottomLeftRadius: radius.control, borderBottomRightRadius: radius.control },
});
