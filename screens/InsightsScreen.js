import { useCallback, useDeferredValue, useState } from 'react';
import { DeferredUntilFocus } from '../components/common/DeferredUntilFocus';
import { ScrollContent } from '../components/common/ScrollContent';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { DailyVisitsCard } from '../components/insights/DailyVisitsCard';
import { InsightsFailureBoundary } from '../components/insights/InsightsFailureBoundary';
import { LastingChangeAdvisory } from '../components/insights/LastingChangeAdvisory';
import { LockedChartCard } from '../components/insights/LockedChartCard';
import { MemberDataPreloader } from '../components/insights/MemberDataPreloader';
import { PatternCards } from '../components/insights/PatternCards';
import { ReportsLink } from '../components/insights/ReportsLink';
import { StreakCard } from '../components/insights/StreakCard';
import { TabScreen } from '../components/layout/TabScreen';
import { DarkUrineAdvisory } from '../components/urine/DarkUrineAdvisory';
import { UrineInsights } from '../components/urine/insights/UrineInsights';
import {
  LOCKED_MONTH_CHART,
  LOCKED_PATTERN_CHARTS,
} from '../constants/lockedCharts';
import { useIsMember } from '../hooks/membership/useIsMember';
import { useToday } from '../hooks/useToday';
import { getTrailingRange } from '../utils/dates';

const FREE_DAY_COUNT = 7;
const MEMBER_DAY_COUNT = 30;
const PERIOD_OPTIONS = [
  { value: FREE_DAY_COUNT, label: '7 days' },
  { value: MEMBER_DAY_COUNT, label: '30 days' },
];

export const InsightsScreen = ({ navigation }) => {
  const isMember = useIsMember();
  const [dayCount, setDayCount] = useState(FREE_DAY_COUNT);
  const today = useToday();
  // The cards below the fold follow a change of period after the first chart.
  const deferredDayCount = useDeferredValue(dayCount);
  const openDay = useCallback(
    localDate => navigation.navigate('History', { localDate }),
    [navigation],
  );
  const renderLockedChart = chart => (
    <LockedChartCard
      key={chart.title}
      chart={chart}
      onUnlock={() => navigation.navigate('Membership')}
    />
  );

  return (
    <TabScreen title="Insights" subtitle={`Last ${dayCount} days`}>
      <ScrollContent>
        <InsightsFailureBoundary
          range={getTrailingRange(today, FREE_DAY_COUNT)}
        >
          <LastingChangeAdvisory />
          <DarkUrineAdvisory />
          <ReportsLink
            isLocked={!isMember}
            onPress={() => navigation.navigate('Reports')}
          />
          <SegmentedControl
            label="Period"
            options={PERIOD_OPTIONS}
            value={dayCount}
            onChange={setDayCount}
          />
          {isMember || dayCount === FREE_DAY_COUNT ? (
            <DailyVisitsCard range={getTrailingRange(today, dayCount)} />
          ) : (
            renderLockedChart(LOCKED_MONTH_CHART)
          )}
          <StreakCard />
          <DeferredUntilFocus>
            {isMember ? (
              <>
                <PatternCards
                  range={getTrailingRange(today, deferredDayCount)}
                />
                <UrineInsights
                  dayCount={deferredDayCount}
                  onDayPress={openDay}
                />
                <MemberDataPreloader dayCount={MEMBER_DAY_COUNT} />
              </>
            ) : (
              LOCKED_PATTERN_CHARTS.map(renderLockedChart)
            )}
          </DeferredUntilFocus>
        </InsightsFailureBoundary>
      </ScrollContent>
    </TabScreen>
  );
};
