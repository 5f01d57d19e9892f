import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  screenRequestHandled,
  selectScreenRequest,
} from '../store/screenRequestSlice';

/** Opens the routes that the store requests, such as a tapped reminder's. */
export const useScreenRequests = (navigationRef, isEnabled) => {
  const dispatch = useDispatch();
  const request = useSelector(selectScreenRequest);

  useEffect(() => {
    if (request && isEnabled) {
      navigationRef.navigate(request.name, request.params, { pop: true });
      dispatch(screenRequestHandled());
    }
  }, [dispatch, isEnabled, navigationRef, request]);
};
