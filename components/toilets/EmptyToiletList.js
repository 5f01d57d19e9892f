import { useDistanceFormatter } from '../../hooks/toilets/useDistanceFormatter';
import { getWiderArea } from '../../services/toilets/searchAreas';
import { SpotIllustration } from '../art/SpotIllustration';
import { Button } from '../common/Button';
import { LoadingState } from '../common/LoadingState';
import { StateMessage } from '../common/StateMessage';

const ILLUSTRATION_SIZE = 112;

const FAILURE_WORDING = {
  offline: {
    title: 'Offline — no toilets cached',
    message:
      'Connect to the internet to search. Your last results are then kept for next time.',
  },
  failed: {
    title: 'Toilets could not be loaded',
    message: 'The service did not answer properly. Try again in a moment.',
  },
};

/** Says why the list has no rows. `toiletSearch` comes from `useToiletSearch`. */
export const EmptyToiletList = ({ toiletSearch, onClearFilters }) => {
  const { location, search, result, searchArea } = toiletSearch;
  const formatDistance = useDistanceFormatter();

  if (result?.toilets.length > 0) {
    return (
      <StateMessage
        title="None known to match"
        message="Many toilets have no details recorded, so one of the others may still suit you."
      >
        <Button title="Show all" variant="secondary" onPress={onClearFilters} />
      </StateMessage>
    );
  }
  if (search.status === 'loading' || location.status === 'locating') {
    return <LoadingState label="Looking for toilets" />;
  }
  if (search.status === 'idle') {
    return null;
  }
  if (FAILURE_WORDING[search.status]) {
    return (
      <StateMessage
        art={<SpotIllustration name="offline" size={ILLUSTRATION_SIZE} />}
        {...FAILURE_WORDING[search.status]}
      >
        <Button title="Try again" onPress={() => searchArea(search.area)} />
      </StateMessage>
    );
  }

  const widerArea = getWiderArea(search.area);
  return (
    <StateMessage
      art={<SpotIllustration name="map" size={ILLUSTRATION_SIZE} />}
      title={`No toilets found within ${formatDistance(search.area.radius)}`}
      message="Stations, libraries and shopping centres often have one that is not on our map."
    >
      {widerArea && (
        <Button
          title={`Search within ${formatDistance(widerArea.radius)}`}
          onPress={() => searchArea(widerArea)}
        />
      )}
    </StateMessage>
  );
};
