import { getUserMessage } from '../../utils/errors';
import { SpotIllustration } from '../art/SpotIllustration';
import { Button } from './Button';
import { LoadingState } from './LoadingState';
import { StateMessage } from './StateMessage';

/**
 * Renders the loading or error state of an RTK Query result, or else calls
 * `children(data)`. The previous data stays on screen while new data loads.
 */
export const QueryContent = ({
  query,
  errorTitle = 'This couldn’t be loaded',
  children,
}) => {
  if (query.isError) {
    return (
      <StateMessage
        art={<SpotIllustration name="error" />}
        title={errorTitle}
        message={getUserMessage(
          query.error,
          'Your records haven’t been changed. Try again in a moment.',
        )}
      >
        <Button title="Try again" onPress={() => query.refetch()} />
      </StateMessage>
    );
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
};
