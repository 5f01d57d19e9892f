import { getUserMessage } from '../../utils/errors';
import { SpotIllustration } from '../art/SpotIllustration';
import { Button } from './Button';
import { LoadingState } from './LoadingState';
import { Notice } from './Notice';
import { StateMessage } from './StateMessage';
import { TextButton } from './TextButton';

/**
 * Renders the loading or error state of an RTK Query result, or else calls
 * `children(data)`. The previous data stays on screen while new data loads.
 * With `isInline`, an error takes the space of one card instead of the screen.
 */
export const QueryContent = ({
  query,
  errorTitle = 'This couldn’t be loaded',
  isInline = false,
  children,
}) => {
  if (!query.isError) {
    return query.data === undefined ? <LoadingState /> : children(query.data);
  }

  const message = getUserMessage(
    query.error,
    'Your records haven’t been changed. Try again in a moment.',
  );
  const retryProps = { title: 'Try again', onPress: () => query.refetch() };
  return isInline ? (
    <Notice tone="warning" title={errorTitle} message={message}>
      <TextButton {...retryProps} />
    </Notice>
  ) : (
    <StateMessage
      art={<SpotIllustration name="error" />}
      title={errorTitle}
      message={message}
    >
      <Button {...retryProps} />
    </StateMessage>
  );
};
