import { createEmitter } from '../../utils/createEmitter';

export const createFakeAppState = () => {
  const emitter = createEmitter();
  let state = 'active';
  return {
    getState: () => state,
    subscribe: emitter.subscribe,
    setState: nextState => {
      state = nextState;
      emitter.emit(state);
    },
  };
};
