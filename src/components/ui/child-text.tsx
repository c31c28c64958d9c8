import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { WORD_LINE_HEIGHT } from '../../domain/word-fit';
import { colors } from '../../theme/colors';
import { fonts } from '../../theme/typography';

interface ChildTextProps {
  fontSize: number;
  color?: string;
  testID?: string;
  children: ReactNode;
}

/** A word in the child's typeface. It is sized to fill its box, so it ignores the text scale. */
export function ChildText(props: ChildTextProps): ReactElement {
  const { fontSize, color = colors.text, testID, children } = props;
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      selectable={false}
      style={[
        styles.text,
        { color, fontSize, lineHeight: Math.round(fontSize * WORD_LINE_HEIGHT) },
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fonts.child, textAlign: 'center' },
});
