import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PlatformContext } from './context/PlatformContext';
import { AppRoot } from './navigation/AppRoot';
import { getStore } from './store/createStore';
import { colors } from './theme';

/** `platform` holds one adapter for each device capability. */
export const App = ({ platform }) => {
  const store = getStore(platform);

  return (
    <PlatformContext value={platform}>
      <Provider store={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <StatusBar barStyle="light-content" />
            <AppRoot />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </PlatformContext>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
