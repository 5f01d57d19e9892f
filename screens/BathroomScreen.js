import { TabScreen } from '../components/layout/TabScreen';

export const BathroomScreen = () => <TabScreen title="Bathroom" />;
