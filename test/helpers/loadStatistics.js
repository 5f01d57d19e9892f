import {
  loadDailyCounts,
  loadPatterns,
  loadStreaks,
} from '../../services/insights/insightsQueries';

/** The app's own figures, in the shape of `calculateReferenceStatistics`. */
export const loadStatistics = async (platform, range) => ({
  days: (await loadDailyCounts(platform, range)).days,
  ...(await loadPatterns(platform, range)),
  ...(await loadStreaks(platform, range.toDate)),
});
