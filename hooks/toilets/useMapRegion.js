import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { DEFAULT_SEARCH_RADIUS } from '../../constants/toilets';
import { toArea, toRegion } from '../../services/toilets/geometry';
import {
  getResultRegion,
  getTimeZoneRegion,
  isResultVisible,
} from '../../services/toilets/searchAreas';
import { selectTimeZone, selectUtcOffsetMinutes } from '../../store/clockSlice';

/**
 * `targetRegion` is where the app last sent the map, and `region` is where the
 * map is now. A new `result` is framed, unless the user's own region shows it.
 */
export const useMapRegion = ({ location, result, searchArea }) => {
  const timeZone = useSelector(selectTimeZone);
  const utcOffsetMinutes = useSelector(selectUtcOffsetMinutes);
  const [targetRegion, setTargetRegion] = useState(() =>
    getTimeZoneRegion(timeZone, utcOffsetMinutes),
  );
  const [region, setRegion] = useState(targetRegion);
  const searchedRegionRef = useRef(null);

  useEffect(() => {
    const searchedRegion = searchedRegionRef.current;
    searchedRegionRef.current = null;
    if (
      result &&
      !(searchedRegion && isResultVisible(result, searchedRegion))
    ) {
      setTargetRegion(getResultRegion(result));
    }
  }, [result]);

  useEffect(() => {
    searchedRegionRef.current = null;
    if (location.position && !result) {
      setTargetRegion(
        toRegion({ ...location.position, radius: DEFAULT_SEARCH_RADIUS }),
      );
    }
  }, [location.position, result]);

  const searchRegion = () => {
    searchedRegionRef.current = region;
    searchArea(toArea(region));
  };

  return { region, targetRegion, setRegion, setTargetRegion, searchRegion };
};
