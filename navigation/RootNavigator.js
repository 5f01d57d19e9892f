import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useSetting } from '../hooks/useSettings';
import { AddPastVisitScreen } from '../screens/AddPastVisitScreen';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { EditVisitScreen } from '../screens/EditVisitScreen';
import { MembershipScreen } from '../screens/MembershipScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SourcesScreen } from '../screens/SourcesScreen';
import { ToiletsNearbyScreen } from '../screens/ToiletsNearbyScreen';
import { VisitDetailScreen } from '../screens/VisitDetailScreen';
import { WallScreen } from '../screens/WallScreen';
import { colors } from '../theme';
import { TabNavigator } from './TabNavigator';
import { useScreenRequests } from './useScreenRequests';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.primary,
  },
};

export const RootNavigator = () => {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const onboardingDone = useSetting('onboardingDone');
  useScreenRequests(navigationRef, isReady && onboardingDone);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {onboardingDone ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="AddPastVisit" component={AddPastVisitScreen} />
            <Stack.Screen name="EditVisit" component={EditVisitScreen} />
            <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
            <Stack.Screen name="Sources" component={SourcesScreen} />
            <Stack.Screen name="Membership" component={MembershipScreen} />
            <Stack.Screen
              name="ToiletsNearby"
              component={ToiletsNearbyScreen}
            />
            <Stack.Screen name="Reports" component={ReportsScreen} />
            <Stack.Screen name="Wall" component={WallScreen} />
          </Stack.Group>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
