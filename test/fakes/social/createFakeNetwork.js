import { createEmitter } from '../../../utils/createEmitter';

export const createFakeNetwork = (initiallyOnline = true) => {
  const { subscribe, emit } = createEmitter();
  let isOnline = initiallyOnline;
  return {
    isOnline: () => isOnline,
    subscribe,
    setOnline: value => {
      if (value !== isOnline) {
        isOnline = value;
        emit(value);
      }
    },
  };
};
