import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BathroomScreen } from '../screens/BathroomScreen';
import { FriendsScreen } from '../screens/FriendsScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { InsightsScreen } from '../screens/InsightsScreen';
import { ShopScreen } from '../screens/ShopScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export const TabNavigator = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen
      name="Bathroom"
      component={BathroomScreen}
      options={{ icon: 'paper-roll-outline', selectedIcon: 'paper-roll' }}
    />
    <Tab.Screen
      name="History"
      component={HistoryScreen}
      options={{
        icon: 'calendar-month-outline',
        selectedIcon: 'calendar-month',
      }}
    />
    <Tab.Screen
      name="Insights"
      component={InsightsScreen}
      options={{ icon: 'chart-box-outline', selectedIcon: 'chart-box' }}
    />
    <Tab.Screen
      name="Shop"
      component={ShopScreen}
      options={{ icon: 'shopping-outline', selectedIcon: 'shopping' }}
    />
    <Tab.Screen
      name="Friends"
      component={FriendsScreen}
      options={{ icon: 'account-heart-outline', selectedIcon: 'account-heart' }}
    />
  </Tab.Navigator>
);
