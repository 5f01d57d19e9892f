import { useEffect, useLayoutEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { usePlatform } from '../../context/PlatformContext';
import { selectToilets } from '../../store/toilets/toiletsSlice';
import {
  openToilets,
  searchAroundUser,
  searchToilets,
} from '../../store/toilets/toiletsThunks';
import { useIsAfterFirstRender } from '../useIsAfterFirstRender';

/** Searches on mount, on return from Settings and on reconnect. */
export const useToiletSearch = () => {
  const dispatch = useDispatch();
  const { appState, network } = usePlatform();
  const { location, search, result } = useSelector(selectToilets);
  // Aborted on unmount, so a late position is never sent after the screen closes.
  const signalRef = useRef(null);
  const hasLocationFailed =
    location.status !== 'locating' && !location.position;

  useLayoutEffect(() => {
    const controller = new AbortController();
    signalRef.current = controller.signal;
    dispatch(openToilets());
    return () => controller.abort();
  }, [dispatch]);

  // The cached result is drawn before the search starts.
  const isAfterFirstRender = useIsAfterFirstRender();
  useEffect(() => {
    if (isAfterFirstRender) {
      dispatch(searchAroundUser({ signal: signalRef.current }));
    }
  }, [dispatch, isAfterFirstRender]);

  useEffect(() => {
    if (!hasLocationFailed) {
      return;
    }
    // Android's permission dialog changes the app state, so a prompt here would loop.
    return appState.subscribe(state => {
      if (state === 'active') {
        dispatch(
          searchAroundUser({ canPrompt: false, signal: signalRef.current }),
        );
      }
    });
  }, [appState, dispatch, hasLocationFailed]);

  useEffect(() => {
    if (search.status !== 'offline') {
      return;
    }
    return network.subscribe(isOnline => {
      if (isOnline) {
        dispatch(searchToilets(search.area));
      }
    });
  }, [dispatch, network, search]);

  return {
    location,
    search,
    result,
    searchArea: area => dispatch(searchToilets(area)),
    locateUser: () => dispatch(searchAroundUser({ signal: signalRef.current })),
  };
};
