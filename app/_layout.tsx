import { ErrorScreen } from '../src/screens/error-screen';

export const unstable_settings = { anchor: 'index', screenErrorBoundary: ErrorScreen };

export { RootNavigator as default } from '../src/screens/root-navigator';
