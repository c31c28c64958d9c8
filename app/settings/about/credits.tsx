export { CreditsScreen as default } from '../../../src/screens/credits-screen';
