import { createNotificationQueue } from './notifier';

afterEach(() => jest.restoreAllMocks());

test('a listener first receives what was shown before it subscribed', () => {
  const queue = createNotificationQueue();
  const messages: string[] = [];
  queue.showNotification({ kind: 'info', message: 'early' });

  queue.subscribe(({ message }) => messages.push(message));
  queue.showNotification({ kind: 'info', message: 'late' });

  expect(messages).toEqual(['early', 'late']);
});

test('the cause of a failure is logged', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const cause = new Error('SQLITE_FULL');

  createNotificationQueue().showNotification({ kind: 'error', message: 'Not saved.', cause });

  expect(warn).toHaveBeenCalledWith('Not saved.', cause);
});
