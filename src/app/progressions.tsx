export { ProgressionsScreen as default } from '../screens/progressions/progressions-screen';
