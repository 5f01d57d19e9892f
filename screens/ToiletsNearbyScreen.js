import { useCallback, useState } from 'react';
import { IconButton } from '../components/common/IconButton';
import { StackScreen } from '../components/layout/StackScreen';
import { ToiletList } from '../components/toilets/ToiletList';
import { ToiletMap } from '../components/toilets/ToiletMap';
import { usePlatform } from '../context/PlatformContext';
import { useMapRegion } from '../hooks/toilets/useMapRegion';
import { useResultAge } from '../hooks/toilets/useResultAge';
import { useOpenDirections } from '../hooks/toilets/useOpenDirections';
import { useToiletList } from '../hooks/toilets/useToiletList';
import { useToiletSearch } from '../hooks/toilets/useToiletSearch';
import { getSearchSummary } from '../services/toilets/toiletText';

export const ToiletsNearbyScreen = () => {
  const { MapView } = usePlatform();
  const toiletSearch = useToiletSearch();
  const list = useToiletList(toiletSearch);
  const map = useMapRegion(toiletSearch);
  const ageText = useResultAge(toiletSearch.result);
  const openDirections = useOpenDirections();
  const [selectedId, setSelectedId] = useState(null);

  const { region, setTargetRegion } = map;
  const showOnMap = useCallback(
    ({ id, lat, lon }) => {
      setSelectedId(id);
      setTargetRegion({ ...region, lat, lon });
    },
    [region, setTargetRegion],
  );

  return (
    <StackScreen
      title="Toilets nearby"
      subtitle={getSearchSummary(toiletSearch, list.toilets.length, ageText)}
      actions={
        <IconButton
          icon="crosshairs-gps"
          label="Search near me"
          onPress={toiletSearch.locateUser}
        />
      }
    >
      {MapView && (
        <ToiletMap
          map={map}
          toilets={list.toilets}
          selectedId={selectedId}
          userPosition={toiletSearch.location.position}
          search={toiletSearch.search}
          onToiletPress={openDirections}
        />
      )}
      <ToiletList
        toiletSearch={toiletSearch}
        list={list}
        selectedId={selectedId}
        onToiletPress={MapView ? showOnMap : openDirections}
        onDirections={openDirections}
      />
    </StackScreen>
  );
};
