import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { BackupSuggestion } from '../components/backup/BackupSuggestion';
import { BathroomRoom } from '../components/bathroom/BathroomRoom';
import { DayStats } from '../components/bathroom/DayStats';
import { IdleControls } from '../components/bathroom/IdleControls';
import { SessionControls } from '../components/bathroom/SessionControls';
import { UnsavedVisitNotices } from '../components/bathroom/UnsavedVisitNotices';
import { ScrollContent } from '../components/common/ScrollContent';
import { LastingChangeAdvisory } from '../components/insights/LastingChangeAdvisory';
import { TabScreen } from '../components/layout/TabScreen';
import { PresenceCount } from '../components/social/PresenceCount';
import { SyncAttentionNotice } from '../components/sync/SyncAttentionNotice';
import { DarkUrineAdvisory } from '../components/urine/DarkUrineAdvisory';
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
        {!session && <LastingChangeAdvisory />}
        {!session && <DarkUrineAdvisory />}
        {!session && <SyncAttentionNotice />}
        {!session && <BackupSuggestion />}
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
