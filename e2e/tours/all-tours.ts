import type { Page } from '@playwright/test';
import { cardsTour, customCardTour } from './cards-tour';
import { childTour } from './child-tour';
import { limitsTour } from './limits-tour';
import { recorderProblemTour, recorderTour } from './recorder-tour';
import { recordingsTour, settingsTour } from './settings-tour';

export const TOURS = Object.entries({
  childTour,
  recorderTour,
  recorderProblemTour,
  settingsTour,
  recordingsTour,
  cardsTour,
  customCardTour,
  limitsTour,
});

/** Waits for the images to load and for a dialog to fade in. */
export async function waitUntilSettled(page: Page) {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || !image.checkVisibility()),
  );
  await page.waitForTimeout(400);
}
