// A visit that arrives with `health_written` set already has its sample.
const TRACK_SAMPLE = `
  UPDATE health_samples SET change_count = change_count + 1
  WHERE visit_id = NEW.id;
  INSERT INTO health_samples
    (visit_id, symptom, started_at, duration_sec, change_count)
  SELECT NEW.id, NEW.health_written, NEW.started_at, NEW.duration_sec, 1
  WHERE NEW.health_written <> 'none'
    AND NOT EXISTS (SELECT 1 FROM health_samples WHERE visit_id = NEW.id);`;

export const CREATE_HEALTH_SAMPLES = [
  // What Apple Health holds for each visit, since the app cannot read it.
  // `symptom` is NULL after a removal, and the times are NULL when unknown.
  // `change_count` counts the visit's writes that are not yet reconciled.
  `CREATE TABLE health_samples (
    visit_id TEXT PRIMARY KEY NOT NULL,
    symptom TEXT,
    started_at INTEGER,
    duration_sec INTEGER,
    change_count INTEGER NOT NULL
  )`,
  `CREATE INDEX changed_health_samples ON health_samples (visit_id)
   WHERE change_count > 0`,
  `CREATE TRIGGER track_inserted_visit_sample AFTER INSERT ON visits
   BEGIN ${TRACK_SAMPLE} END`,
  `CREATE TRIGGER track_updated_visit_sample AFTER UPDATE ON visits
   BEGIN ${TRACK_SAMPLE} END`,
  `CREATE TRIGGER track_deleted_visit_sample AFTER DELETE ON visits
   BEGIN
     UPDATE health_samples
     SET started_at = NULL, duration_sec = NULL, change_count = change_count + 1
     WHERE visit_id = OLD.id;
   END`,
];
