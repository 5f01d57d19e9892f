import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BathroomScreen } from '../screens/BathroomScreen';
import { FriendsScreen } from '../screens/FriendsScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { InsightsScreen } from '../screens/InsightsScreen';
import { ShopScreen } from '../screens/ShopScreen';
import { TabBar } from './TabBar';
import { usePreloadedTabCount } from './usePreloadedTabCount';

const Tab = createBottomTabNavigator();

/** Each `icon` also has an `-outline` variant, for the unselected tab. */
const TABS = [
  { name: 'Bathroom', component: BathroomScreen, icon: 'paper-roll' },
  { name: 'History', component: HistoryScreen, icon: 'calendar-month' },
  { name: 'Insights', component: InsightsScreen, icon: 'chart-box' },
  { name: 'Shop', component: ShopScreen, icon: 'shopping' },
  { name: 'Friends', component: FriendsScreen, icon: 'account-heart' },
];

const renderTabBar = props => <TabBar {...props} />;

export const TabNavigator = () => {
  const preloadedCount = usePreloadedTabCount(TABS.length);

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component, icon }, index) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ icon, lazy: index >= preloadedCount }}
        />
      ))}
    </Tab.Navigator>
  );
};
