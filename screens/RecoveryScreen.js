import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SpotIllustration } from '../components/art/SpotIllustration';
import { Button } from '../components/common/Button';
import { ScrollContent } from '../components/common/ScrollContent';
import { StateMessage } from '../components/common/StateMessage';

const DEFAULT_MESSAGE =
  'Nothing has been changed or deleted. Make sure your phone is unlocked and has some free space, then try again. If it keeps happening, restart your phone, but keep the app installed: removing it removes your records.';

export const RecoveryScreen = ({ message, onRetry }) => (
  <SafeAreaView style={styles.screen}>
    <ScrollContent>
      <StateMessage
        art={<SpotIllustration name="error" size={180} />}
        title="Your records couldn’t be opened"
        message={message ?? DEFAULT_MESSAGE}
      >
        <Button title="Try again" onPress={onRetry} />
      </StateMessage>
    </ScrollContent>
  </SafeAreaView>
);

const styles = StyleSheet.create({ screen: { flex: 1 } });
