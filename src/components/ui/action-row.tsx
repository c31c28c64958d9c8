import type { ReactElement } from 'react';
import { colors } from '../../theme/colors';
import { Icon, type IconName } from './icon';
import { IconBadge } from './icon-badge';
import { ParentText } from './parent-text';
import { ROW_ICON_SIZE, RowContent } from './row-content';
import { Touchable } from './touchable';

interface ActionRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `link` opens another screen, and shows a chevron. */
  kind?: 'link' | 'action' | 'destructive';
  value?: string;
  isDisabled?: boolean;
}

export function ActionRow(props: ActionRowProps): ReactElement {
  const { icon, label, value, kind = 'link' } = props;
  const tone =
    kind === 'destructive'
      ? { color: colors.destructive, backgroundColor: colors.destructiveSoft }
      : undefined;
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      disabled={props.isDisabled}
      onPress={props.onPress}
    >
      <RowContent
        label={label}
        labelColor={tone?.color}
        leading={<IconBadge name={icon} size={ROW_ICON_SIZE} {...tone} />}
      >
        {value !== undefined && <ParentText variant="caption">{value}</ParentText>}
        {kind === 'link' && <Icon name="chevron-forward" size={18} color={colors.textSecondary} />}
      </RowContent>
    </Touchable>
  );
}
