import { includesStool } from '../../constants/visit';
import { isUsableReading } from '../urine/readings';
import { getMedianColour } from '../urine/statistics';

const summarizeDay = (localDate, visits) => ({
  localDate,
  visits,
  stoolCount: visits.filter(visit => includesStool(visit.kind)).length,
  medianColour: getMedianColour(
    visits
      .filter(visit => visit.urineColour && isUsableReading(visit))
      .map(visit => visit.urineColour),
  ),
  urineFlags: [...new Set(visits.flatMap(visit => visit.urineFlags))],
  bloodSeen: visits.some(visit => visit.bloodSeen),
});

/** Groups `visits`, given oldest first, into day summaries. Days and their visits are newest first. */
export const summarizeDays = visits => {
  const visitsByDate = new Map();
  for (const visit of [...visits].reverse()) {
    if (!visitsByDate.has(visit.localDate)) {
      visitsByDate.set(visit.localDate, []);
    }
    visitsByDate.get(visit.localDate).push(visit);
  }
  return Array.from(visitsByDate, ([localDate, dayVisits]) =>
    summarizeDay(localDate, dayVisits),
  );
};
