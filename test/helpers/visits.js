import {
  listVisits,
  upsertVisits,
} from '../../repositories/visit/visitRepository';
import {
  createDraftFields,
  createUntimedDraft,
} from '../../services/visit/visitDraft';
import { saveVisit } from '../../services/visit/visitService';
import { toLocalDate } from '../../utils/dates';
import { createId } from '../../utils/ids';

/** Returns a stored visit's fields. `at` is the start as an ISO 8601 time. */
export const buildVisit = ({ at, utcOffsetMinutes = 0, ...overrides } = {}) => {
  const startedAt = at ? Date.parse(at) : Date.now();
  const kind = overrides.kind ?? (overrides.urineColour ? 'urine' : 'stool');
  const draft = { startedAt, utcOffsetMinutes, durationSec: 180 };
  return {
    id: createId(),
    ...createDraftFields(draft, kind),
    localDate: toLocalDate(startedAt, utcOffsetMinutes),
    bristol: kind === 'urine' ? null : 4,
    urineColour: kind === 'stool' ? null : 3,
    isBackfilled: false,
    healthWritten: 'none',
    createdAt: startedAt,
    updatedAt: startedAt,
    ...overrides,
  };
};

/** Stores one visit for each entry of `buildVisit` options, with no rolls. */
export const seedVisits = async (platform, visitOptions) => {
  const visits = visitOptions.map(buildVisit);
  await upsertVisits(platform.database, visits);
  return visits;
};

/** Saves a type 4 stool dated now through the service, so that it earns rolls. */
export const logVisit = (platform, fields = {}, draft) => {
  const savedDraft = draft ?? createUntimedDraft(platform.locale);
  return saveVisit(platform, {
    draft: savedDraft,
    fields: {
      ...createDraftFields(savedDraft, 'stool'),
      bristol: 4,
      ...fields,
    },
  });
};

export const logVisits = async (platform, visitCount) => {
  for (let index = 0; index < visitCount; index++) {
    await logVisit(platform);
  }
};

export const listAllVisits = ({ database }) =>
  listVisits(database, { fromDate: '1970-01-01', toDate: '9999-12-31' });
