import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control of a sheet, and lets promises and renders finish. */
export async function pressControl(testID: string) {
  await act(async () => fireEvent.press(screen.getByTestId(testID)));
}
