/** Returns the samples whose visit was written since they were last reconciled. */
export const listChangedSamples = executor =>
  executor.query(
    `SELECT visit_id AS visitId, symptom, started_at AS startedAt,
       duration_sec AS durationSec, change_count AS changeCount
     FROM health_samples WHERE change_count > 0`,
  );

/** Records that Health may hold a sample. Call it before the write to Health. */
export const markSampleUncertain = (executor, { visitId, symptom }) =>
  executor.query(
    `INSERT INTO health_samples (visit_id, symptom, change_count) VALUES (?, ?, 1)
     ON CONFLICT (visit_id) DO UPDATE SET symptom = excluded.symptom,
       started_at = NULL, duration_sec = NULL, change_count = change_count + 1`,
    [visitId, symptom],
  );

/** Records what Health holds. With only a `visitId`, it holds nothing. */
export const updateSample = (
  executor,
  { visitId, symptom = null, startedAt = null, durationSec = null },
) =>
  executor.query(
    `UPDATE health_samples SET symptom = ?, started_at = ?, duration_sec = ?
     WHERE visit_id = ?`,
    [symptom, startedAt, durationSec, visitId],
  );

/** Subtracts `changeCount`, so that a later write of the visit is not missed. */
export const acknowledgeSampleChanges = (executor, { visitId, changeCount }) =>
  executor.query(
    'UPDATE health_samples SET change_count = change_count - ? WHERE visit_id = ?',
    [changeCount, visitId],
  );
