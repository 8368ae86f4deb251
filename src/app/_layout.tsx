export { RootLayout as default } from '../screens/root-layout';

/** A sheet opened by its address still has Play beneath it in the history. */
export const unstable_settings = { anchor: 'index' };
