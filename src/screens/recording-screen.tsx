import type { ReactElement } from 'react';
import { CardRecorder } from '../components/recorder/card-recorder';
import { RecorderHeader } from '../components/recorder/recorder-header';
import { useAppContext } from '../hooks/use-app-context';
import { useCard } from '../hooks/use-library';
import { useScreenNavigation } from '../hooks/use-screen-navigation';
import { useMessages } from '../hooks/use-settings';
import { startGracePeriod } from '../use-cases/gate-access';
import { NotFoundScreen } from './not-found-screen';

export function RecordingScreen({ cardId }: { cardId: string }): ReactElement {
  const context = useAppContext();
  const { common, recorder } = useMessages();
  const { goBack } = useScreenNavigation();
  const card = useCard(cardId);
  if (!card) return <NotFoundScreen />;

  return (
    <CardRecorder
      key={card.id}
      card={card}
      header={<RecorderHeader title={recorder.title} closeLabel={common.cancel} onClose={goBack} />}
      saveLabel={common.save}
      onSaved={() => {
        startGracePeriod(context);
        goBack();
      }}
      onDeleted={goBack}
    />
  );
}
