import type { ReactElement } from 'react';
import { isCustomCard } from '../../domain/library-card';
import { useRecordedCards } from '../../hooks/use-recordings';
import { useMessages } from '../../hooks/use-settings';
import { ConfirmedActionRow } from '../ui/confirmed-action-row';

export function DeleteAllRecordingsRow({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { recordings, settings } = useMessages();
  const recordedCards = useRecordedCards();
  const customCount = recordedCards.filter(({ card }) => isCustomCard(card)).length;
  const builtInCount = recordedCards.length - customCount;
  const sentences = [
    builtInCount > 0 && recordings.formatRevertCount(builtInCount),
    customCount > 0 && recordings.formatSilentCount(customCount),
    recordings.irreversible,
  ];
  return (
    <ConfirmedActionRow
      label={settings.deleteAll}
      isDisabled={recordedCards.length === 0}
      question={{ title: recordings.deleteAllTitle, body: sentences.filter(Boolean).join(' ') }}
      onConfirm={onConfirm}
    />
  );
}
