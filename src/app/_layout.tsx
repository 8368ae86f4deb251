import { SheetErrorScreen } from '../screens/errors/sheet-error-screen';

export { AppErrorScreen as ErrorBoundary } from '../screens/errors/app-error-screen';
export { RootLayout as default } from '../screens/root-layout';

export const unstable_settings = {
  // A sheet opened by its address still has Play beneath it in the history.
  anchor: 'index',
  screenErrorBoundary: SheetErrorScreen,
};
