const getState = () => (document.hidden ? 'background' : 'active');

export const appState = {
  getState,
  subscribe: listener => {
    const handleChange = () => listener(getState());
    document.addEventListener('visibilitychange', handleChange);
    return () => document.removeEventListener('visibilitychange', handleChange);
  },
};
