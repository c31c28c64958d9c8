export { RecordDeckPickerScreen as default } from '../../../src/screens/record-deck-picker-screen';
