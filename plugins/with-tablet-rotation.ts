import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const ANCHOR = 'super.onCreate(null)';

/** 600 dp is Android's own threshold for a large screen. FULL_USER respects the rotation lock. */
const UNLOCK_ORIENTATION = `if (resources.configuration.smallestScreenWidthDp >= 600) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_FULL_USER
    }`;

/**
 * Lets Android tablets rotate. The manifest's `screenOrientation` cannot vary by screen size, and
 * only Android 16 and later ignore it on a large screen.
 */
const withTabletRotation: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const { contents, path } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`File "${path}" does not contain "${ANCHOR}"`);
    if (!contents.includes(UNLOCK_ORIENTATION)) {
      modConfig.modResults.contents = contents.replace(
        ANCHOR,
        `${ANCHOR}\n    ${UNLOCK_ORIENTATION}`,
      );
    }
    return modConfig;
  });

export default withTabletRotation;
