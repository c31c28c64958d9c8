import { requestGateExemption } from '../use-cases/gate-access';
import { useAppContext } from './use-app-context';
import { useScreenNavigation } from './use-screen-navigation';

/** Returns the action of the viewer's record button. */
export function useOpenRecorder(): (cardId: string) => void {
  const context = useAppContext();
  const { openScreen } = useScreenNavigation();
  return (cardId) => {
    requestGateExemption(context, cardId);
    openScreen(`/record/${cardId}`);
  };
}
