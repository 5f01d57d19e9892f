/** Returns the `ActionDialog` action that blocks `name` by dispatching `thunk`. */
export const createBlockAction = (name, thunk) => ({
  title: `Block ${name}`,
  icon: 'cancel',
  question: `Block ${name}?`,
  explanation:
    'They leave your friends list, their notes leave your wall, and neither of you can add the other again. This can’t be undone.',
  confirmTitle: 'Block',
  thunk,
  successMessage: `Blocked ${name}`,
});
