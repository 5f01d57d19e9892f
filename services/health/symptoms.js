import { getBristolType } from '../../constants/bristol';

const SYMPTOMS_BY_GROUP = { hard: 'constipation', loose: 'diarrhea' };

export const SYMPTOMS = Object.values(SYMPTOMS_BY_GROUP);

/** Returns the symptom that the visit's stool type can indicate, or null. */
export const getSymptom = ({ bristol }) =>
  (bristol && SYMPTOMS_BY_GROUP[getBristolType(bristol).group]) ?? null;

export const isSymptomWritten = visit =>
  visit.healthWritten === getSymptom(visit);

/** `previousVisit` is absent for a new visit. */
export const needsHealthPrompt = ({ visit, previousVisit }) =>
  getSymptom(visit) !== null &&
  !isSymptomWritten(visit) &&
  !(previousVisit && getSymptom(previousVisit) === getSymptom(visit));
