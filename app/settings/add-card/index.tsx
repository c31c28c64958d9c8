export { AddCardScreen as default } from '../../../src/screens/add-card-screen';
