// Adds the day as a streak of its own, then joins it to the next and previous ones.
const ADD_DAY = `
  INSERT INTO streaks (first_day, last_day)
  VALUES (NEW.day_number, COALESCE(
    (SELECT last_day FROM streaks WHERE first_day = NEW.day_number + 1),
    NEW.day_number
  ));
  DELETE FROM streaks WHERE first_day = NEW.day_number + 1;
  UPDATE streaks
  SET last_day = (SELECT last_day FROM streaks WHERE first_day = NEW.day_number)
  WHERE last_day = NEW.day_number - 1;
  DELETE FROM streaks WHERE first_day = NEW.day_number AND EXISTS (
    SELECT 1 FROM visit_days WHERE day_number = NEW.day_number - 1
  );`;

const CONTAINING_FIRST_DAY =
  '(SELECT MAX(first_day) FROM streaks WHERE first_day <= OLD.day_number)';

// Splits the streak that contains the day, and keeps only the non-empty parts.
const REMOVE_DAY = `
  INSERT INTO streaks (first_day, last_day)
  SELECT OLD.day_number + 1, last_day FROM streaks
  WHERE first_day = ${CONTAINING_FIRST_DAY} AND last_day > OLD.day_number;
  UPDATE streaks SET last_day = OLD.day_number - 1
  WHERE first_day = ${CONTAINING_FIRST_DAY};
  DELETE FROM streaks WHERE first_day = OLD.day_number;`;

export const CREATE_STREAKS = [
  // One row per run of consecutive `visit_days`, so a streak is one index lookup.
  `CREATE TABLE streaks (
    first_day INTEGER PRIMARY KEY,
    last_day INTEGER NOT NULL
  )`,
  'CREATE INDEX streaks_by_last_day ON streaks (last_day)',
  'CREATE INDEX streaks_by_length ON streaks (last_day - first_day)',
  `INSERT INTO streaks (first_day, last_day)
   SELECT MIN(day_number), MAX(day_number) FROM (
     SELECT day_number,
       day_number - ROW_NUMBER() OVER (ORDER BY day_number) AS streak_key
     FROM visit_days
   ) GROUP BY streak_key`,
  `CREATE TRIGGER join_streaks AFTER INSERT ON visit_days BEGIN ${ADD_DAY} END`,
  `CREATE TRIGGER split_streak AFTER DELETE ON visit_days
   BEGIN ${REMOVE_DAY} END`,
];
