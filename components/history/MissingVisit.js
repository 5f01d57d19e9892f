import { useNavigation } from '@react-navigation/native';
import { SpotIllustration } from '../art/SpotIllustration';
import { Button } from '../common/Button';
import { StateMessage } from '../common/StateMessage';

export const MissingVisit = () => {
  const navigation = useNavigation();
  return (
    <StateMessage
      art={<SpotIllustration name="error" />}
      title="This visit isn’t here any more"
      message="It has been deleted. Your other visits are in History."
    >
      <Button title="Go back" onPress={() => navigation.goBack()} />
    </StateMessage>
  );
};
