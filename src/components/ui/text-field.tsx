import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../../theme/colors';
import { radius, spacing, touchTarget } from '../../theme/spacing';
import { fonts, MAX_FONT_SCALE, typography } from '../../theme/typography';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { hasError = false, leading, trailing, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, hasError && styles.invalid]}>
      {leading}
      <TextInput
        autoCapitalize="none"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        onFocus={() => {
          setIsFocused(true);
        }}
        onBlur={() => {
          setIsFocused(false);
        }}
        style={styles.input}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.inactive,
    borderRadius: radius.control,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.destructive },
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    minHeight: touchTarget.parent,
    minWidth: 0,
    // The field's border shows the focus.
    outlineColor: 'transparent',
    outlineStyle: 'solid',
    paddingHorizontal: 0,
  },
});
