import type { Page } from '@playwright/test';

/**
 * Returns a list that receives the name of each clip whose audio starts: `voices/en/dog`,
 * `sounds/dog`, or `recording`. It observes the real media elements and replaces nothing.
 */
export async function watchPlayback(page: Page) {
  const playedClips: string[] = [];
  await page.exposeFunction('reportPlayback', (url: string) => {
    playedClips.push(
      /((?:voices|sounds)\/[\w/-]+)\./.exec(decodeURIComponent(url))?.[1] ?? 'recording',
    );
  });
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function playAndReport() {
      const url = this.src;
      // The promise resolves only once the decoded audio is playing.
      return play.call(this).then(() => Reflect.get(window, 'reportPlayback')(url));
    };
  });
  return playedClips;
}
