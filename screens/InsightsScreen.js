import { useCallback, useState } from 'react';

import { ScrollContent } from '../components/common/ScrollContent';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { TabScreen } from '../components/layout/TabScreen';
import { DarkUrineAdvisory } from '../components/urine/DarkUrineAdvisory';
import { UrineInsights } from '../components/urine/insights/UrineInsights';

const PERIOD_OPTIONS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
];

export const InsightsScreen = ({ navigation }) => {
  const [dayCount, setDayCount] = useState(PERIOD_OPTIONS[0].value);
  const openDay = useCallback(
    localDate => navigation.navigate('History', { localDate }),
    [navigation],
  );

  return (
    <TabScreen title="Insights" subtitle={`Last ${dayCount} days`}>
      <ScrollContent>
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
        <DarkUrineAdvisory />
        <UrineInsights dayCount={dayCount} onDayPress={openDay} />
      </ScrollContent>
    </TabScreen>
  );
};
