import { getWindowArguments } from './browser-arguments';

test('keeps the sandbox on for an ordinary user', () => {
  expect(getWindowArguments('http://127.0.0.1', 'profile', false)).not.toContain('--no-sandbox');
});

test('turns the sandbox off for root', () => {
  expect(getWindowArguments('http://127.0.0.1', 'profile', true)).toContain('--no-sandbox');
});
