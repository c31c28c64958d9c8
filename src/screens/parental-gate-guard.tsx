import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GateStatusContext, useGateLock } from '../hooks/use-gate-lock';
import { useLibrary } from '../hooks/use-library';
import { ParentalGateScreen } from './parental-gate-screen';

interface ParentalGateGuardProps {
  isExempt?: boolean;
  /** Called on a wrong answer and on Close. */
  onLeave: () => void;
  children: ReactNode;
}

/** Mounts `children` only after the gate. It wraps the routes, so no link can get around it. */
export function ParentalGateGuard(props: ParentalGateGuardProps): ReactElement {
  const { status, unlock } = useGateLock(props.isExempt ?? false);
  const isLibraryLoaded = useLibrary((library) => library.isLoaded);
  const isOpen = status === 'open';

  useEffect(() => {
    if (!isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <GateStatusContext value={status}>
      {status !== 'locked' && isLibraryLoaded && (
        <View aria-hidden={!isOpen} style={[styles.content, !isOpen && styles.covered]}>
          {props.children}
        </View>
      )}
      {!isOpen && (
        <View style={StyleSheet.absoluteFill}>
          <ParentalGateScreen onPass={unlock} onLeave={props.onLeave} />
        </View>
      )}
    </GateStatusContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { pointerEvents: 'none' },
});
