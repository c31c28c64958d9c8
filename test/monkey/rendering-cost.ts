// Its mock installs a `requestAnimationFrame`, so it must load before the replacement below.
import 'react-native-worklets';

const FRAME_MS = 16;

/** Speeds up a run by removing two costs that a release build on a phone does not have. */
export function reduceRenderingCost() {
  // The mock runs a frame each millisecond. Reanimated keeps a reference, so this is not a spy.
  globalThis.requestAnimationFrame = (callback) =>
    Number(setTimeout(() => callback(performance.now()), FRAME_MS));
  // React's development build captures a stack trace for each element that it creates.
  // Errors lose their traces too: remove this line to debug one.
  jest.replaceProperty(Error, 'stackTraceLimit', 0);
}
