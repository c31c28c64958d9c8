import type { Services } from '../../services/services';
import { deviceStorage } from './device-storage';
import { deviceSystem } from './device-system';
import { expoAudioOutput } from './expo-audio-output';
import { expoFileStore } from './expo-file-store';
import { expoMicrophone } from './expo-microphone';
import { createExpoPhotoPicker } from './expo-photo-picker';

export function createDeviceServices(): Services {
  return {
    storage: deviceStorage,
    files: expoFileStore,
    audioOutput: expoAudioOutput,
    microphone: expoMicrophone,
    photoPicker: createExpoPhotoPicker(expoFileStore),
    system: deviceSystem,
  };
}
