import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { BathroomRoom } from '../components/bathroom/BathroomRoom';
import { DayStats } from '../components/bathroom/DayStats';
import { IdleControls } from '../components/bathroom/IdleControls';
import { PriorityNotice } from '../components/bathroom/PriorityNotice';
import { SessionControls } from '../components/bathroom/SessionControls';
import { UnsavedVisitNotices } from '../components/bathroom/UnsavedVisitNotices';
import { ScrollContent } from '../components/common/ScrollContent';
import { TabScreen } from '../components/layout/TabScreen';
import { PresenceCount } from '../components/social/PresenceCount';
import { TodayDrops } from '../components/urine/TodayDrops';
import { useGreeting } from '../hooks/bathroom/useGreeting';
import { selectRunningSession } from '../store/visit/sessionSlice';
import { spacing } from '../theme';

const BathroomContent = memo(({ session }) => {
  const greeting = useGreeting();

  return (
    <TabScreen
      title={session ? 'Sitting' : greeting}
      subtitle={<PresenceCount />}
    >
      <ScrollContent contentStyle={styles.content}>
        {!session && <UnsavedVisitNotices />}
        {!session && <PriorityNotice />}
        <BathroomRoom />
        {!session && <DayStats />}
        {!session && <TodayDrops />}
      </ScrollContent>
      <View style={styles.controls}>
        {session ? <SessionControls session={session} /> : <IdleControls />}
      </View>
    </TabScreen>
  );
});

export const BathroomScreen = () => {
  const session = useSelector(selectRunningSession);
  const deferredSession = useDeferredValue(session);
  // After Finish, the Log Visit sheet renders before the screen that it covers.
  return <BathroomContent session={session ?? deferredSession} />;
};

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  controls: {
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs + 2,
  },
});
