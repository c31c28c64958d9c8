export const unstable_settings = { anchor: 'index' };

export { SettingsNavigator as default } from '../../src/screens/settings-navigator';
