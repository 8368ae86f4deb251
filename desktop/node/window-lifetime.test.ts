import { EventEmitter } from 'node:events';
import { watchWindowClose } from './window-lifetime';

jest.useFakeTimers();

function createFixture() {
  const browser = new EventEmitter();
  const bridge = new EventEmitter();
  const onClose = jest.fn();
  watchWindowClose(browser, bridge, onClose);
  function connectWindow() {
    const webSocket = new EventEmitter();
    bridge.emit('connection', webSocket);
    return webSocket;
  }
  return { browser, connectWindow, onClose };
}

test('reports at once when the browser exits with its window', () => {
  const { browser, connectWindow, onClose } = createFixture();
  connectWindow().emit('close');
  browser.emit('exit', 0);

  jest.advanceTimersByTime(0);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('reports after 10 s when the browser outlives its window', () => {
  const { connectWindow, onClose } = createFixture();
  connectWindow().emit('close');

  jest.advanceTimersByTime(10_000);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('does not report a reload', () => {
  const { connectWindow, onClose } = createFixture();
  connectWindow().emit('close');
  jest.advanceTimersByTime(5000);
  connectWindow();

  jest.runAllTimers();

  expect(onClose).not.toHaveBeenCalled();
});

test('does not report when the browser hands the window to a running browser', () => {
  const { browser, connectWindow, onClose } = createFixture();
  browser.emit('exit', 0);
  jest.advanceTimersByTime(2000);
  connectWindow();

  jest.runAllTimers();

  expect(onClose).not.toHaveBeenCalled();
});

test('does not report while another window is open', () => {
  const { connectWindow, onClose } = createFixture();
  connectWindow();
  connectWindow().emit('close');

  jest.runAllTimers();

  expect(onClose).not.toHaveBeenCalled();
});

test('does not report when the browser fails before it opens a window', () => {
  const { browser, onClose } = createFixture();
  browser.emit('exit', 1);

  jest.runAllTimers();

  expect(onClose).not.toHaveBeenCalled();
});
