import type { AudioOutput } from './audio-output';
import type { FileStore } from './file-store';
import type { KeyValueStorage } from './key-value-storage';
import type { Microphone } from './microphone';
import type { PhotoPicker } from './photo-picker';
import type { System } from './system';

/** Everything that the app needs from the device. An entry point or a test passes these in. */
export interface Services {
  storage: KeyValueStorage;
  files: FileStore;
  audioOutput: AudioOutput;
  microphone: Microphone;
  photoPicker: PhotoPicker;
  system: System;
}
