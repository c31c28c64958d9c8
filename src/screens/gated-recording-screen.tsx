import type { ReactElement } from 'react';
import { useGateExemption } from '../hooks/use-gate-exemption';
import { useScreenNavigation } from '../hooks/use-screen-navigation';
import { ParentalGateGuard } from './parental-gate-guard';
import { RecordingScreen } from './recording-screen';

/** The Recording modal as the viewer opens it. Failing the gate returns to the card. */
export function GatedRecordingScreen({ cardId }: { cardId: string }): ReactElement {
  const isExempt = useGateExemption(cardId);
  const { goBack } = useScreenNavigation();
  return (
    <ParentalGateGuard isExempt={isExempt} onLeave={goBack}>
      <RecordingScreen cardId={cardId} />
    </ParentalGateGuard>
  );
}
