import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AddPastVisitScreen } from '../screens/AddPastVisitScreen';
import { EditVisitScreen } from '../screens/EditVisitScreen';
import { VisitDetailScreen } from '../screens/VisitDetailScreen';
import { colors } from '../theme';
import { TabNavigator } from './TabNavigator';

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

export const RootNavigator = () => (
  <NavigationContainer theme={NAVIGATION_THEME}>
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="AddPastVisit" component={AddPastVisitScreen} />
      <Stack.Screen name="EditVisit" component={EditVisitScreen} />
      <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
    </Stack.Navigator>
  </NavigationContainer>
);
