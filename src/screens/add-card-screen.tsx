import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardDetailFields } from '../components/card-form/card-detail-fields';
import { DraftMediaFields } from '../components/card-form/draft-media-fields';
import { ActionButton } from '../components/ui/action-button';
import { ChipList } from '../components/ui/chip-list';
import { ConfirmedActionRow } from '../components/ui/confirmed-action-row';
import { EmptyState } from '../components/ui/empty-state';
import { Notice } from '../components/ui/notice';
import { PageHeader, PageScroll, ParentPage } from '../components/ui/parent-page';
import { RowGroup, SectionTitle } from '../components/ui/row-group';
import { getCardWord } from '../domain/library-card';
import { useAddCardForm, type AddCardForm } from '../hooks/use-add-card-form';
import { useLanguage, useMessages } from '../hooks/use-settings';
import type { Messages } from '../i18n/en';
import { spacing } from '../theme/spacing';

export function AddCardScreen(): ReactElement {
  const messages = useMessages();
  const { cardForm } = messages;
  const language = useLanguage();
  const form = useAddCardForm();
  const { draft } = form;
  const header = <PageHeader title={cardForm.addTitle} />;

  if (form.addedWord !== null) {
    return (
      <ParentPage header={header}>
        <PageScroll>
          <EmptyState
            icon="checkmark"
            title={cardForm.formatAddedTitle(form.addedWord)}
            body={cardForm.addedBody}
            actionLabel={cardForm.addAnother}
            onAction={form.resetForm}
          />
        </PageScroll>
      </ParentPage>
    );
  }

  const errorMessage = findErrorMessage(form, messages);
  const footer = (
    <>
      {errorMessage !== null && <Notice message={errorMessage} />}
      <ActionButton label={cardForm.submit} isPending={form.isSaving} onPress={form.submitForm} />
    </>
  );

  return (
    <ParentPage header={header} footer={footer}>
      <PageScroll>
        {form.suggestions.length > 0 && (
          <View style={styles.suggestions}>
            <SectionTitle title={cardForm.suggestions} />
            <ChipList
              label={cardForm.suggestions}
              items={form.suggestions}
              getLabel={(suggestion) => getCardWord(suggestion, language)}
              isSelected={(suggestion) => suggestion === form.selectedSuggestion}
              isDisabled={form.hasTypedWord}
              onSelect={form.changeDetails}
            />
          </View>
        )}
        <CardDetailFields
          details={draft}
          errors={form.wordErrors}
          hasSubmitted={form.hasSubmitted}
          onChange={form.changeDetails}
        >
          <DraftMediaFields form={form} />
        </CardDetailFields>
        {(draft.photo !== null || draft.recording !== null) && (
          <RowGroup>
            <ConfirmedActionRow
              icon="refresh"
              label={cardForm.clear}
              question={messages.discard}
              onConfirm={form.resetForm}
            />
          </RowGroup>
        )}
      </PageScroll>
    </ParentPage>
  );
}

/** The message beside the button. A word's error is beside its field instead. */
function findErrorMessage(form: AddCardForm, { cardForm, problems }: Messages): string | null {
  if (form.problem) return problems[form.problem];
  if (!form.hasSubmitted) return null;
  if (!form.draft.photo) return cardForm.photoRequired;
  return form.draft.recording ? null : cardForm.recordingRequired;
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.sm },
});
