// Installs crypto.getRandomValues, so it must load before uuid.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createPlatform } from './platform/createPlatform';
import { registerNotifeeEvents } from './platform/reminders/notifeeEvents';

const platform = createPlatform();

registerNotifeeEvents();

const Root = () => <App platform={platform} />;

AppRegistry.registerComponent(appName, () => Root);
