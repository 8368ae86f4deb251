export { RecordingsScreen as default } from '../screens/recordings/recordings-screen';
