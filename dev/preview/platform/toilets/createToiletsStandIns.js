import { PreviewMapView } from './PreviewMapView';

const STORAGE_KEY = 'standIn.location';

/** The simulated location is kept in sessionStorage, so it survives a reload. */
export const createToiletsStandIns = ({ location }) => {
  location.setState(JSON.parse(sessionStorage.getItem(STORAGE_KEY)));
  return {
    location: {
      ...location,
      setState: changes => {
        location.setState(changes);
        sessionStorage.setItem(
          STORAGE_KEY,
          JSON.stringify(location.getState()),
        );
      },
    },
    MapView: PreviewMapView,
  };
};
