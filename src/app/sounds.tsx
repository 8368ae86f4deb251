export { SoundsScreen as default } from '../screens/setup/sounds/sounds-screen';
