import { expect, test } from '@playwright/test';

test('serves a phone the app with its real adapters', async ({ request }) => {
  const headers = { accept: 'application/expo+json', 'expo-platform': 'android' };
  const manifest = await (await request.get('/', { headers })).json();
  const bundle = await request.get(manifest.launchAsset.url, { timeout: 0 });
  expect(bundle.status()).toBe(200);
  expect((await bundle.body()).includes('src/data/device/expo-microphone.ts')).toBe(true);
});
