import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { LoadingState } from './LoadingState';
import { QueryError } from './QueryError';

/**
 * Renders the loading or error state of an RTK Query result, or else calls
 * `children(data)`. The previous data stays on screen while new data loads.
 * With `isInline`, loading and an error take the space of one card.
 */
export const QueryContent = ({
  query,
  errorTitle = 'This couldn’t be loaded',
  isInline = false,
  children,
}) => {
  if (query.isError) {
    return (
      <QueryError
        title={errorTitle}
        error={query.error}
        isInline={isInline}
        onRetry={() => query.refetch()}
      />
    );
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  return isInline ? (
    <Card
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.placeholder}
    />
  ) : (
    <LoadingState />
  );
};

const styles = StyleSheet.create({ placeholder: { height: 200 } });
