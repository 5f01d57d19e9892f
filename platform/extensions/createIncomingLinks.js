import { Linking } from 'react-native';
import { createBufferedEmitter } from '../../utils/createBufferedEmitter';
import { logError } from '../../utils/errors';

/** Delivers the URL that launched the app to a new subscriber, then later ones. */
export const createIncomingLinks = () => {
  const emitter = createBufferedEmitter();
  Linking.addEventListener('url', ({ url }) => emitter.emit(url));

  return {
    emitLink: emitter.emit,
    subscribe: listener => {
      Linking.getInitialURL()
        .then(url => url && listener(url))
        .catch(error => logError('Reading the launch link', error));
      return emitter.subscribe(listener);
    },
  };
};
