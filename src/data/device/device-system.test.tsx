import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, type AppStateStatus } from 'react-native';
import { deviceSystem } from './device-system';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

function subscribeToFakeAppState() {
  const handlers = new Set<(state: AppStateStatus) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const listener = jest.fn();
  const unsubscribe = deviceSystem.subscribeToAppStatus(listener);
  const emitState = (state: AppStateStatus) => {
    for (const handler of handlers) handler(state);
  };
  return { listener, unsubscribe, emitState };
}

it.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'active'],
] as const)('reports the app state "%s" as "%s"', (state, expectedStatus) => {
  const { listener, emitState } = subscribeToFakeAppState();
  emitState(state);
  expect(listener.mock.calls).toEqual([[expectedStatus]]);
});

it('reports nothing after unsubscribing', () => {
  const { listener, unsubscribe, emitState } = subscribeToFakeAppState();
  unsubscribe();
  emitState('background');
  expect(listener).not.toHaveBeenCalled();
});

it('deactivates the keep-awake tag that it activated', async () => {
  await deviceSystem.setKeepAwake(true);
  await deviceSystem.setKeepAwake(false);
  const activatedTag = jest.mocked(activateKeepAwakeAsync).mock.calls[0]?.[0];
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[activatedTag]]);
});
