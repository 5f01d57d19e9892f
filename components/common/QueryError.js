import { getUserMessage } from '../../utils/errors';
import { SpotIllustration } from '../art/SpotIllustration';
import { Button } from './Button';
import { Notice } from './Notice';
import { StateMessage } from './StateMessage';
import { TextButton } from './TextButton';

/** A failed read. With `isInline` it takes the space of one card instead of the screen. */
export const QueryError = ({ title, error, isInline = false, onRetry }) => {
  const message = getUserMessage(
    error,
    'Your records haven’t been changed. Try again in a moment.',
  );
  return isInline ? (
    <Notice tone="warning" title={title} message={message}>
      <TextButton title="Try again" onPress={onRetry} />
    </Notice>
  ) : (
    <StateMessage
      art={<SpotIllustration name="error" />}
      title={title}
      message={message}
    >
      <Button title="Try again" onPress={onRetry} />
    </StateMessage>
  );
};
