import { useMemo, useState } from 'react';
import { listToilets } from '../../services/toilets/toiletList';

/** Distances are from the user, or from the search centre without a position. */
export const useToiletList = ({ result, location }) => {
  const [filterNames, setFilterNames] = useState([]);

  const toilets = useMemo(
    () =>
      result
        ? listToilets(
            result.toilets,
            location.position ?? result.area,
            filterNames,
          )
        : [],
    [filterNames, location.position, result],
  );

  const toggleFilter = name =>
    setFilterNames(names =>
      names.includes(name)
        ? names.filter(otherName => otherName !== name)
        : [...names, name],
    );

  return {
    toilets,
    filterNames,
    toggleFilter,
    clearFilters: () => setFilterNames([]),
  };
};
