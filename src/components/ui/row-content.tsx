import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { ParentText } from './parent-text';

export const ROW_ICON_SIZE = 32;

/** With less room than this for the label, the controls wrap to a line of their own. */
const MIN_LABEL_WIDTH = 84;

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
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {props.leading}
      <View
        style={[styles.text, { flexBasis: MIN_LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }]}
      >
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
    alignContent: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: 54,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flexGrow: 1, paddingVertical: spacing.sm },
  trailing: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, marginLeft: 'auto' },
});
