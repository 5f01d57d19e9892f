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

export const BathroomScreen = () => {
  const session = useSelector(selectRunningSession);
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
