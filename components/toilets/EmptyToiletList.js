import { useWindowDimensions } from 'react-native';
import { useDistanceFormatter } from '../../hooks/toilets/useDistanceFormatter';
import { getWiderArea } from '../../services/toilets/searchAreas';
import { SpotIllustration } from '../art/SpotIllustration';
import { Button } from '../common/Button';
import { LoadingState } from '../common/LoadingState';
import { StateMessage } from '../common/StateMessage';

const MIN_ILLUSTRATED_WINDOW_HEIGHT = 760;

/** Omitted on short screens, where it would push the action out of view. */
const Illustration = ({ name }) =>
  useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT && (
    <SpotIllustration name={name} size={112} />
  );

const FAILURE_WORDING = {
  offline: {
    title: 'Offline — no toilets cached',
    message: 'Connect to the internet to search.',
  },
  failed: {
    title: 'Toilets couldn’t be loaded',
    message: 'The service didn’t answer properly. Try again in a moment.',
  },
};

/** Says why the list has no rows. `toiletSearch` comes from `useToiletSearch`. */
export const EmptyToiletList = ({ toiletSearch, onClearFilters }) => {
  const { location, search, result, searchArea } = toiletSearch;
  const formatDistance = useDistanceFormatter();

  if (result?.toilets.length > 0) {
    return (
      <StateMessage
        title="No known matches"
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
    return (
      <StateMessage
        art={<Illustration name="map" />}
        title="No area searched yet"
      />
    );
  }
  if (FAILURE_WORDING[search.status]) {
    return (
      <StateMessage
        art={<Illustration name="offline" />}
        {...FAILURE_WORDING[search.status]}
      >
        <Button title="Try again" onPress={() => searchArea(search.area)} />
      </StateMessage>
    );
  }

  const widerArea = getWiderArea(search.area);
  return (
    <StateMessage
      art={<Illustration name="map" />}
      title={`None found within ${formatDistance(search.area.radius)}`}
      message="Stations and libraries often have one that isn’t on our map."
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
