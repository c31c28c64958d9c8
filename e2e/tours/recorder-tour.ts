import { interruptPage, runWithFault } from '../support/browser-faults';
import type { PreviewDriver } from '../support/preview-driver';
import { getDeckTitle, type Tour } from './tour';

async function openRecorder(app: PreviewDriver, deckId: 'animals' | 'alphabets') {
  await app.launch({ showRecordButton: true });
  await app.press(getDeckTitle(app, deckId));
  await app.press(app.messages.viewer.record);
  await app.passGate();
}

export const recorderTour: Tour = async (app, inspect) => {
  const { common, recorder, viewer } = app.messages;
  await openRecorder(app, 'animals');
  await inspect('recorder-empty');

  await app.press(recorder.record);
  await app.page.waitForTimeout(1500);
  await inspect('recorder-recording');
  await app.page.getByText(recorder.unsaved).waitFor();
  await inspect('recorder-unsaved');
  await app.press(common.play);
  await inspect('recorder-playing');

  await app.press(common.save);
  await app.shownWord.waitFor();
  await inspect('viewer-recorded');
  await app.press(viewer.record);
  await app.passGate();
  await inspect('recorder-saved');
  await app.press(common.delete);
  await inspect('recorder-confirm-delete');

  await openRecorder(app, 'alphabets');
  await inspect('recorder-letter');
};

export const recorderProblemTour: Tour = async (app, inspect) => {
  const { page } = app;
  const { common, problems, recorder } = app.messages;
  const pressRecord = () => app.press(recorder.record);
  const pressSave = () => app.press(common.save);
  const inspectMessage = async (name: string, message: string) => {
    await page.getByText(message).waitFor();
    await inspect(`recorder-${name}`);
  };
  await openRecorder(app, 'animals');

  await pressRecord();
  await app.getButton(common.stop).waitFor();
  await interruptPage(page);
  await inspectMessage('interrupted', problems.recordingInterrupted);

  // A stopped clock makes the recording shorter than any real one.
  await page.clock.setFixedTime(Date.now());
  await app.recordVoice(0);
  await page.clock.setSystemTime(Date.now());
  await inspectMessage('too-short', problems.tooShort);

  for (const [fault, action, message] of [
    ['permissionDenied', pressRecord, problems.permissionDenied],
    ['microphoneBusy', pressRecord, problems.microphoneUnavailable],
    ['recorderEmpty', () => app.recordVoice(500), problems.recordingFailed],
    ['microphoneSilent', () => app.recordVoice(800), recorder.silent],
  ] as const) {
    await runWithFault(page, fault, async () => {
      await action();
      await page.getByText(message).waitFor();
    });
    await inspect(`recorder-${fault}`);
  }

  await app.recordVoice(1500);
  for (const [fault, message] of [
    ['diskFull', problems.diskFull],
    ['writeFailure', problems.saveFailed],
    ['writePending', common.saving],
  ] as const) {
    await runWithFault(page, fault, async () => {
      await pressSave();
      await page.getByText(message).waitFor();
    });
    await inspect(`recorder-${fault}`);
  }

  await openRecorder(app, 'animals');
  await runWithFault(page, 'permissionPending', async () => {
    await pressRecord();
    await inspectMessage('permissionPending', recorder.requestingPermission);
  });
};
