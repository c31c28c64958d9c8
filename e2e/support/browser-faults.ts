import type { Page } from '@playwright/test';

export type BrowserFault =
  | 'permissionPending'
  | 'permissionDenied'
  | 'microphoneBusy'
  | 'microphoneMissing'
  | 'microphoneSilent'
  | 'recorderEmpty'
  | 'writePending'
  | 'writeFailure'
  | 'diskFull'
  | 'renderError';

/** Runs in the page. Returns the function that undoes the fault. */
function installFault(fault: BrowserFault) {
  const { mediaDevices, permissions, storage } = navigator;
  const throwError = () => {
    throw new Error(`Injected fault: ${fault}`);
  };
  const rejectCall = async () => throwError();
  const neverSettle = () => new Promise(() => undefined);
  const noPermission = [permissions, 'query', async () => ({ state: 'prompt' })] as const;
  const failedWrite = [Storage.prototype, 'setItem', throwError] as const;

  const patches: Record<BrowserFault, (readonly [object, string, unknown])[]> = {
    permissionPending: [noPermission, [mediaDevices, 'getUserMedia', neverSettle]],
    permissionDenied: [noPermission, [mediaDevices, 'getUserMedia', rejectCall]],
    microphoneBusy: [[mediaDevices, 'getUserMedia', rejectCall]],
    microphoneMissing: [[mediaDevices, 'enumerateDevices', async () => []]],
    microphoneSilent: [[AnalyserNode.prototype, 'getFloatTimeDomainData', () => undefined]],
    recorderEmpty: [[Blob.prototype, 'size', 0]],
    writePending: [[window, 'fetch', neverSettle]],
    writeFailure: [failedWrite],
    diskFull: [failedWrite, [storage, 'estimate', async () => ({ quota: 0, usage: 0 })]],
    renderError: [[String.prototype, 'normalize', throwError]],
  };

  const restorers = patches[fault].map(([target, key, value]) => {
    const original = Object.getOwnPropertyDescriptor(target, key);
    Object.defineProperty(target, key, { value, configurable: true });
    return () =>
      original ? Object.defineProperty(target, key, original) : Reflect.deleteProperty(target, key);
  });
  return () => restorers.forEach((restore) => restore());
}

/** Runs `action` while a browser API misbehaves, to reach the app's error and waiting states. */
export async function runWithFault(page: Page, fault: BrowserFault, action: () => Promise<void>) {
  const restoreHandle = await page.evaluateHandle(installFault, fault);
  await action();
  await restoreHandle.evaluate((restore) => restore());
}

/** Sends the page to the background and back. */
export async function interruptPage(page: Page) {
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}
