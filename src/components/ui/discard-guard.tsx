import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useIsGateOpen } from '../../hooks/use-gate-lock';
import { useMessages } from '../../hooks/use-settings';
import { ConfirmationDialog } from './confirmation-dialog';

/** Asks before the screen closes, in any way, while it holds something unsaved. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { discard } = useMessages();
  const navigation = useNavigation();
  const isGateOpen = useIsGateOpen();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // Behind the gate the question could not be answered, and the gate could never close.
  usePreventRemove(hasChanges && isGateOpen, ({ data }) => {
    setBlockedAction(data.action);
  });

  return (
    blockedAction && (
      <ConfirmationDialog
        {...discard}
        onConfirm={() => {
          navigation.dispatch(blockedAction);
        }}
        onClose={() => {
          setBlockedAction(null);
        }}
      />
    )
  );
}
