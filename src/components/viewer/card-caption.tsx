import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { splitHintWord } from '../../domain/hint-word';
import {
  getCardLetter,
  getCardWord,
  getHintWord,
  isCustomCard,
  type LibraryCard,
} from '../../domain/library-card';
import type { Size } from '../../domain/photo';
import { calculateWordFontSize } from '../../domain/word-fit';
import { useLanguage } from '../../hooks/use-settings';
import { deckColors } from '../../theme/deck-colors';
import { spacing } from '../../theme/spacing';
import { ChildText } from '../ui/child-text';

const TEXT_WIDTH_SHARE = 0.9;

interface CardCaptionProps {
  card: LibraryCard;
  size: Size;
  isCurrent: boolean;
}

/** The card's word. A letter or a number also shows its symbol, large, above the word. */
export function CardCaption({ card, size, isCurrent }: CardCaptionProps): ReactElement {
  const language = useLanguage();
  const color = deckColors[card.deckId].text;
  const letter = getCardLetter(card);
  const word = getHintWord(card, language) ?? getCardWord(card, language);
  const symbol = findSymbol(card);
  const testID = isCurrent ? 'card-word' : undefined;
  const width = size.width * TEXT_WIDTH_SHARE;
  const captionStyle = [styles.caption, { width, height: size.height }];
  const height = size.height - spacing.sm;

  if (symbol === null) {
    const fontSize = calculateWordFontSize(word, { width, height, maxFontSize: width * 0.23 });
    return (
      <View style={captionStyle}>
        <ChildText testID={testID} fontSize={fontSize}>
          {word}
        </ChildText>
      </View>
    );
  }

  const symbolBox = { width, height: height * 0.68, maxFontSize: width * 0.36 };
  const symbolSize = calculateWordFontSize(symbol, symbolBox);
  const wordBox = { width, height: height * 0.32, maxFontSize: symbolSize * 0.4 };
  const { before, match, after } = splitHintWord(word, letter ?? symbol);
  return (
    <View style={captionStyle}>
      <ChildText fontSize={symbolSize} color={color}>
        {symbol}
      </ChildText>
      <View style={{ marginTop: -symbolSize * 0.08, marginBottom: symbolSize * 0.12 }}>
        <ChildText testID={testID} fontSize={calculateWordFontSize(word, wordBox)}>
          {before}
          <Text style={{ color }}>{match}</Text>
          {after}
        </ChildText>
      </View>
    </View>
  );
}

function findSymbol(card: LibraryCard): string | null {
  if (isCustomCard(card)) return null;
  if (card.letter !== null) return card.letter + card.letter.toLowerCase();
  return card.value === null ? null : String(card.value);
}

const styles = StyleSheet.create({
  caption: { justifyContent: 'center', marginHorizontal: 'auto' },
});
