import { createDeviceServices } from '../../src/data/device/device-services';
import { createExpoPhotoPicker } from '../../src/data/device/expo-photo-picker';
import type { Services } from '../../src/services/services';
import { createBrowserFileStore } from './browser-file-store';
import { browserMicrophone } from './browser-microphone';

/** The device services, with stand-ins for what a browser lacks. Playback is the real adapter. */
export function createBrowserServices(): Services {
  const deviceServices = createDeviceServices();
  const files = createBrowserFileStore();
  window.addEventListener('unhandledrejection', ignoreMediaRejection);
  return {
    ...deviceServices,
    files,
    microphone: browserMicrophone,
    photoPicker: createExpoPhotoPicker(files),
    system: {
      ...deviceServices.system,
      openSettings: () => {
        window.alert('On a phone this opens the system settings. Here, use the site permissions.');
        return Promise.resolve();
      },
    },
  };
}

/** expo-audio drops the promise of `HTMLMediaElement.play()`, which a quick pause rejects. */
function ignoreMediaRejection(event: PromiseRejectionEvent): void {
  const mediaErrorNames = ['AbortError', 'NotAllowedError', 'NotSupportedError'];
  if (event.reason instanceof DOMException && mediaErrorNames.includes(event.reason.name)) {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
}
