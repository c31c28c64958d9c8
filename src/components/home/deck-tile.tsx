import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Deck } from '../../domain/deck';
import { colors } from '../../theme/colors';
import { deckColors } from '../../theme/deck-colors';
import { shadows } from '../../theme/shadows';
import { radius } from '../../theme/spacing';
import { ChildText } from '../ui/child-text';
import { Picture } from '../ui/picture';
import { Touchable } from '../ui/touchable';

interface DeckTileProps {
  deck: Deck;
  title: string;
  fontSize: number;
  direction: 'column' | 'row';
  onPress: () => void;
}

export function DeckTile(props: DeckTileProps): ReactElement {
  const { deck, title, fontSize, direction } = props;
  const { text, tint } = deckColors[deck.id];
  return (
    <Touchable aria-label={title} onPress={props.onPress} style={styles.tile}>
      <View style={[styles.content, { flexDirection: direction }]}>
        <Picture source={deck.coverImage} style={[styles.half, { backgroundColor: tint }]} />
        <View
          style={[styles.caption, direction === 'row' ? styles.half : { height: fontSize * 2.6 }]}
        >
          <ChildText fontSize={fontSize} color={text}>
            {title}
          </ChildText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    backgroundColor: colors.surface,
    borderRadius: radius.tile,
    boxShadow: shadows.control,
    flex: 1,
  },
  content: { borderRadius: radius.tile, flex: 1, overflow: 'hidden' },
  half: { flex: 1 },
  caption: { justifyContent: 'center' },
});
