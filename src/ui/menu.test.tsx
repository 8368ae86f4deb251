import { fireEvent, render, screen } from '@testing-library/react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Menu } from './menu';

function renderMenu() {
  const calls: string[] = [];
  const items = [{ label: 'Rename', icon: Pencil, onSelect: () => calls.push('select') }];
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Menu title="Sketch 1" items={items} onClose={() => calls.push('close')} />
    </SafeAreaInsetsContext>,
  );
  return calls;
}

test('closes before it runs the selected item', () => {
  const calls = renderMenu();

  fireEvent.press(screen.getByRole('menuitem', { name: 'Rename' }));

  expect(calls).toEqual(['close', 'select']);
});

test('Cancel runs no item', () => {
  const calls = renderMenu();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  screen.unmount();

  expect(calls).toEqual(['close']);
});
