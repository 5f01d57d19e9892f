import { describeBristolCounts } from '../../../services/insights/insightsText';

test.each([
  [[0, 0, 1, 2, 0, 0, 0], '3 stools, most often type 4 · Smooth and soft'],
  [[0, 0, 1, 1, 0, 0, 0], '2 stools, most often types 3 and 4'],
  [[0, 0, 1, 1, 0, 1, 0], '3 stools, and no type stands out'],
])('Bristol counts %j read "%s"', (bristolCounts, expected) => {
  expect(describeBristolCounts(bristolCounts).details).toEqual([expected]);
});
