import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { usePlatform } from '../../context/PlatformContext';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { createUntimedDraft } from '../../services/visit/visitDraft';
import { draftOpened } from '../../store/visit/sessionSlice';
import { startSession } from '../../store/visit/sessionThunks';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { TextButton } from '../common/TextButton';

export const IdleControls = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics, locale } = usePlatform();
  const start = useGuardedAction(() => {
    haptics.playSelection();
    return dispatch(startSession());
  }, 'The timer couldn’t start. Check that your phone has free space, then try again.');

  return (
    <>
      <FieldError message={start.error} />
      <Button size="large" title="Start" onPress={start.run} />
      <View style={styles.links}>
        <TextButton
          title="Log without timer"
          onPress={() => dispatch(draftOpened(createUntimedDraft(locale)))}
        />
        <TextButton
          title="Toilets nearby"
          onPress={() => navigation.navigate('ToiletsNearby')}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.md,
  },
});
