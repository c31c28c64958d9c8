import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { ParentText } from './parent-text';

export const ROW_ICON_SIZE = 32;

interface RowContentProps {
  label: string;
  detail?: string;
  labelColor?: string;
  isLabelStrong?: boolean;
  leading?: ReactNode;
  /** The controls or the value at the end of the row. */
  children?: ReactNode;
}

export function RowContent(props: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      {props.leading}
      <View style={styles.text}>
        <ParentText variant={props.isLabelStrong ? 'strong' : 'body'} color={props.labelColor}>
          {props.label}
        </ParentText>
        {props.detail !== undefined && <ParentText variant="caption">{props.detail}</ParentText>}
      </View>
      {props.children ? <View style={styles.trailing}>{props.children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  trailing: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
});
