import { createFakeLocation } from './createFakeLocation';
import { FakeMapView } from './FakeMapView';

export const createToiletsFakes = () => ({
  location: createFakeLocation(),
  MapView: FakeMapView,
});
