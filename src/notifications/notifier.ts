import type { Subscribe } from '../base/emitter';

export interface Notification {
  kind: 'info' | 'success' | 'error';
  /** Shown to the user, as is `detail`. */
  message: string;
  detail?: string;
  /** The error behind the message. It is logged, and never shown. */
  cause?: unknown;
}

export interface Notifier {
  showNotification: (notification: Notification) => void;
}

export interface NotificationQueue extends Notifier {
  /** Sets the one listener, which first receives what was shown while there was none. */
  subscribe: Subscribe<Notification>;
}

export function createNotificationQueue(): NotificationQueue {
  const pendingNotifications: Notification[] = [];
  let currentListener: ((notification: Notification) => void) | null = null;

  return {
    showNotification(notification) {
      if (notification.cause) console.warn(notification.message, notification.cause);
      if (currentListener) currentListener(notification);
      else pendingNotifications.push(notification);
    },
    subscribe(listener) {
      currentListener = listener;
      pendingNotifications.splice(0).forEach((notification) => listener(notification));
      return () => {
        currentListener = null;
      };
    },
  };
}
