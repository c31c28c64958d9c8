import type { FakeDevice } from '../fakes/fake-device';

const MAX_PLAYER_COUNT = 6;
const WRITE_OPERATIONS = ['setItem', 'removeItem', 'importFile', 'moveFile', 'deleteFile'];

/** Returns the playing clips, except the flip sound, which belongs to no card. */
export function listCardClips(device: FakeDevice) {
  return device.audio.listPlayingClips().filter((name) => name !== 'sounds/flip');
}

/**
 * Checks each call to the device as it happens, so a violation that ends within one event is
 * caught. Returns the list that receives the violations: the app could catch a thrown error.
 */
export function monitorDevice(device: FakeDevice) {
  const violations: string[] = [];
  const { audio, disk, microphone } = device;

  disk.selectFault = ({ name, target }) => {
    if (WRITE_OPERATIONS.includes(name)) violations.push(`Stored data changed: ${name}(${target})`);
    return undefined;
  };

  for (const methodName of ['requestPermission', 'startCapture'] as const) {
    microphone[methodName] = () => {
      violations.push(`The microphone was used: ${methodName}()`);
      return new Promise<never>(() => undefined);
    };
  }

  const { createPlayer } = audio;
  audio.createPlayer = (source) => {
    const player = createPlayer(source);
    const playerCount = audio.livePlayers.size;
    if (playerCount > MAX_PLAYER_COUNT) violations.push(`${playerCount} players are live`);

    const { play } = player;
    player.play = (onEnd) => {
      play(onEnd);
      const clipNames = listCardClips(device);
      if (clipNames.length > 1) violations.push(`Clips overlap: ${clipNames.join(', ')}`);
    };
    return player;
  };

  for (const methodName of ['error', 'warn'] as const) {
    jest.spyOn(console, methodName).mockImplementation((...parameters) => {
      violations.push(`console.${methodName}: ${parameters.join(' ')}`);
    });
  }
  return violations;
}
