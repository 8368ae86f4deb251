export { ShortcutsScreen as default } from '../screens/keyboard/shortcuts-screen';
