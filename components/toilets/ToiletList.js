import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useResultAge } from '../../hooks/toilets/useResultAge';
import { spacing } from '../../theme';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';
import { EmptyToiletList } from './EmptyToiletList';
import { LocationNotice } from './LocationNotice';
import { ToiletListHeader } from './ToiletListHeader';
import { ToiletRow } from './ToiletRow';

const INITIAL_ROW_COUNT = 4;

const FAILURE_TITLES = {
  offline: 'Offline',
  failed: 'Toilets couldn’t be updated',
};

/** `toiletSearch` comes from `useToiletSearch`, and `list` from `useToiletList`. */
export const ToiletList = ({
  toiletSearch,
  list,
  selectedId,
  onToiletPress,
  onDirections,
}) => {
  const { location, search, result, searchArea, locateUser } = toiletSearch;
  const listRef = useRef(null);
  const ageText = useResultAge(result);
  const hasToilets = result?.toilets.length > 0;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [location.status, search.status]);

  const header = (
    <View style={styles.header}>
      <LocationNotice status={location.status} onRetry={locateUser} />
      {hasToilets && FAILURE_TITLES[search.status] && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={FAILURE_TITLES[search.status]}
          message={`Showing your last search, saved ${ageText}.`}
        >
          <TextButton
            title="Try again"
            onPress={() => searchArea(search.area)}
          />
        </Notice>
      )}
      {hasToilets && (
        <ToiletListHeader
          filterNames={list.filterNames}
          onToggleFilter={list.toggleFilter}
        />
      )}
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      data={list.toilets}
      renderItem={({ item: toilet }) => (
        <ToiletRow
          toilet={toilet}
          isFromUser={Boolean(location.position)}
          isSelected={toilet.id === selectedId}
          onPress={onToiletPress}
          onDirections={onDirections}
        />
      )}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyToiletList
          toiletSearch={toiletSearch}
          onClearFilters={list.clearFilters}
        />
      }
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  list: { marginTop: spacing.md },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
  header: { gap: spacing.sm },
});
