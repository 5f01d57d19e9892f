import { AppState } from 'react-native';

// React Native also reports null, 'unknown' and 'extension'.
const normalizeState = state =>
  state === 'active' || state === 'background' ? state : 'inactive';

export const appState = {
  getState: () => normalizeState(AppState.currentState),
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', state =>
      listener(normalizeState(state)),
    );
    return () => subscription.remove();
  },
};
