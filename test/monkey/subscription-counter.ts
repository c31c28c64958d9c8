import { BackHandler, Dimensions, Keyboard } from 'react-native';

/**
 * Counts the live subscriptions to zustand stores and to React Native's event sources that are
 * created after this call. Returns the counts, which stay current.
 */
export function countSubscriptions() {
  const counts = { stores: 0, backHandler: 0, dimensions: 0, keyboard: 0 };

  const trackSubscription = (source: keyof typeof counts, unsubscribe: () => void) => {
    let isLive = true;
    counts[source] += 1;
    return () => {
      if (isLive) counts[source] -= 1;
      isLive = false;
      unsubscribe();
    };
  };

  const trackEmitter = (source: keyof typeof counts, emitter: object, methodName: string) => {
    const addListener = emitter[methodName].bind(emitter);
    jest.spyOn(emitter, methodName).mockImplementation((...parameters) => {
      const subscription = addListener(...parameters);
      return { remove: trackSubscription(source, () => subscription.remove()) };
    });
  };
  trackEmitter('backHandler', BackHandler, 'addEventListener');
  trackEmitter('dimensions', Dimensions, 'addEventListener');
  trackEmitter('keyboard', Keyboard, 'addListener');

  const zustand = jest.requireActual('zustand/vanilla');
  const { createStore } = zustand;
  jest.spyOn(zustand, 'createStore').mockImplementation((initializer) => {
    const store = createStore(initializer);
    const { subscribe } = store;
    store.subscribe = (listener) => trackSubscription('stores', subscribe(listener));
    return store;
  });

  return counts;
}
