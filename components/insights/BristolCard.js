import { memo } from 'react';
import { BRISTOL_GROUPS, BRISTOL_TYPES } from '../../constants/bristol';
import { describeBristolCounts } from '../../services/insights/insightsText';
import { formatInteger } from '../../utils/format';
import { ChartCard } from '../charts/ChartCard';
import { MeterRow } from '../charts/MeterRow';
import { BristolTile } from '../visit/BristolTile';

const TILE_SIZE = 36;
const GROUP_COLORS = {
  hard: 'warning',
  ideal: 'link',
  borderline: 'accent',
  loose: 'warning',
};

export const BristolCard = memo(({ bristolCounts }) => {
  const maxCount = Math.max(...bristolCounts);
  return (
    <ChartCard title="Stool shape" {...describeBristolCounts(bristolCounts)}>
      {maxCount > 0 &&
        BRISTOL_TYPES.map(({ value, group }, index) => (
          <MeterRow
            key={value}
            art={<BristolTile type={value} size={TILE_SIZE} />}
            label={`Type ${value} · ${BRISTOL_GROUPS[group].label}`}
            value={formatInteger(bristolCounts[index])}
            fraction={bristolCounts[index] / maxCount}
            color={GROUP_COLORS[group]}
          />
        ))}
    </ChartCard>
  );
});
