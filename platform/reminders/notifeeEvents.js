import notifee from '@notifee/react-native';

const handlers = new Set();

const dispatchEvent = async event => {
  await Promise.all([...handlers].map(handler => handler(event)));
};

/**
 * Adds a handler for notifee's `{type, detail}` events, in the foreground and
 * the background. A background task stays alive until its promise settles.
 */
export const addNotifeeEventHandler = handler => {
  handlers.add(handler);
};

/** Call once, from the entry file: notifee keeps only one background handler. */
export const registerNotifeeEvents = () => {
  notifee.onForegroundEvent(dispatchEvent);
  notifee.onBackgroundEvent(dispatchEvent);
};
