/** The `type` of a command from the Lock Screen, the control or a Shortcut. */
export const COMMAND_TYPES = { start: 'start', finish: 'finish', log: 'log' };

export const LINK_PREFIX = 'twoply://';

/** The tab that each link opens. A link can do nothing else. */
export const LINK_TABS = {
  bathroom: 'Bathroom',
  history: 'History',
  insights: 'Insights',
  shop: 'Shop',
  friends: 'Friends',
};

/** Android's ongoing notification. Its text is visible on the lock screen. */
export const TIMER_NOTIFICATION = {
  id: 'sessionTimer',
  title: 'Timer running',
  channel: { id: 'timer', name: 'Running timer' },
  finishActionId: 'finish',
};
