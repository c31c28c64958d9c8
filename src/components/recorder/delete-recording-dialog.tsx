import type { ReactElement } from 'react';
import { getCardWord, isCustomCard, type LibraryCard } from '../../domain/library-card';
import { useLanguage, useMessages } from '../../hooks/use-settings';
import { ConfirmationDialog } from '../ui/confirmation-dialog';

interface DeleteRecordingDialogProps {
  card: LibraryCard;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteRecordingDialog(props: DeleteRecordingDialogProps): ReactElement {
  const { card, ...handlers } = props;
  const { recordings } = useMessages();
  const word = getCardWord(card, useLanguage());
  const formatBody = isCustomCard(card)
    ? recordings.formatDeleteCustomBody
    : recordings.formatDeleteBody;
  return (
    <ConfirmationDialog title={recordings.deleteTitle} body={formatBody(word)} {...handlers} />
  );
}
