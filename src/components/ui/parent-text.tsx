import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors } from '../../theme/colors';
import { MAX_FONT_SCALE, typography } from '../../theme/typography';

interface ParentTextProps extends TextProps {
  variant?: keyof typeof typography;
  /** Defaults to the secondary text color for a caption. */
  color?: string;
  isCentered?: boolean;
}

export function ParentText(props: ParentTextProps): ReactElement {
  const { variant = 'body', color, isCentered = false, style, ...textProps } = props;
  const defaultColor = variant === 'caption' ? colors.textSecondary : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: color ?? defaultColor },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
