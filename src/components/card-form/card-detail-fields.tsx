import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CUSTOMIZABLE_DECK_IDS, type WordErrors } from '../../domain/custom-card';
import type { Language } from '../../domain/language';
import { useDeckTitles } from '../../hooks/use-deck-titles';
import { useLanguage, useMessages } from '../../hooks/use-settings';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import type { CustomCardDetails } from '../../use-cases/cards/update-custom-card';
import { ParentText } from '../ui/parent-text';
import { RowGroup } from '../ui/row-group';
import { SegmentedControl } from '../ui/segmented-control';
import { TextField } from '../ui/text-field';

const WORD_KEYS = { en: 'wordEn', es: 'wordEs' } as const;

interface CardDetailFieldsProps {
  details: CustomCardDetails;
  errors: WordErrors;
  /** The "empty" error waits for this, so that a new form does not open with an error. */
  hasSubmitted: boolean;
  onChange: (change: Partial<CustomCardDetails>) => void;
  /** Further required fields, which come before the optional word. */
  children?: ReactNode;
}

/** The word in the current language, the optional word in the other, and the deck. */
export function CardDetailFields(props: CardDetailFieldsProps): ReactElement {
  const { cardForm } = useMessages();
  const currentLanguage = useLanguage();
  const getDeckTitle = useDeckTitles();

  const renderWordField = (language: Language): ReactElement => {
    const error = props.errors[language];
    const isErrorShown = error === 'tooLong' || (error === 'empty' && props.hasSubmitted);
    const label = cardForm.wordLabels[language];
    return (
      <View style={styles.field}>
        <ParentText variant="strong" style={styles.inset}>
          {label}
          {language !== currentLanguage && (
            <ParentText variant="caption">{` (${cardForm.optional})`}</ParentText>
          )}
        </ParentText>
        <TextField
          aria-label={label}
          enterKeyHint="done"
          hasError={isErrorShown}
          value={props.details[WORD_KEYS[language]]}
          onChangeText={(word) => {
            props.onChange({ [WORD_KEYS[language]]: word });
          }}
        />
        {isErrorShown && (
          <ParentText
            role="alert"
            variant="caption"
            color={colors.destructive}
            style={styles.inset}
          >
            {cardForm.wordErrors[error]}
          </ParentText>
        )}
      </View>
    );
  };

  return (
    <>
      {renderWordField(currentLanguage)}
      {props.children}
      {renderWordField(currentLanguage === 'en' ? 'es' : 'en')}
      <RowGroup title={cardForm.deck}>
        <SegmentedControl
          label={cardForm.deck}
          values={CUSTOMIZABLE_DECK_IDS}
          selectedValue={props.details.deckId}
          getLabel={getDeckTitle}
          onSelect={(deckId) => {
            props.onChange({ deckId });
          }}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  inset: { paddingHorizontal: spacing.xs },
});
