export { DraftRecordingScreen as default } from '../../../src/screens/draft-recording-screen';
