import { LIGHT_BAND } from '../../../constants/urineScale';
import { FLUID_LIMIT_NOTE } from '../../../constants/urineWording';
import { getBandLabel } from '../../../services/urine/readingText';
import {
  describeChange,
  describeExcluded,
  describeModes,
  describeShortfall,
  summarizeDistribution,
} from '../../../services/urine/statisticsText';
import { ChartCard } from '../../charts/ChartCard';
import { ScaleStrip } from '../ScaleStrip';
import { UrineGuideButton } from '../UrineGuideButton';
import { DistributionChart } from './DistributionChart';

export const DistributionCard = ({ statistics, hydrationTipsOn }) => {
  const cardProps = {
    isLight: true,
    title: 'Urine colour',
    action: <UrineGuideButton color="primary" />,
    footnotes: [
      describeExcluded(statistics),
      hydrationTipsOn && FLUID_LIMIT_NOTE,
    ].filter(Boolean),
  };

  if (!statistics.hasTrend) {
    return (
      <ChartCard
        {...cardProps}
        finding="Too few readings for a trend"
        details={[describeShortfall(statistics)]}
      >
        <ScaleStrip hydrationTipsOn={hydrationTipsOn} />
      </ChartCard>
    );
  }

  const bandLabel = getBandLabel(LIGHT_BAND, hydrationTipsOn).toLowerCase();
  return (
    <ChartCard
      {...cardProps}
      figure={`${statistics.lightPercent}%`}
      finding={`in the ${bandLabel} range`}
      details={[describeChange(statistics), describeModes(statistics)]}
      summary={summarizeDistribution(statistics)}
    >
      <DistributionChart
        distribution={statistics.distribution}
        hydrationTipsOn={hydrationTipsOn}
      />
    </ChartCard>
  );
};
