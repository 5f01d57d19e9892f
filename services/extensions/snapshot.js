import { getCompanionName } from '../../constants/companions';
import {
  LONG_SIT_REMINDER,
  MISSED_DAY_REMINDER,
} from '../../constants/reminders';
import { MAX_DURATION_SEC } from '../../constants/visit';
import { getLocalDate, toDayNumber } from '../../utils/dates';
import { resolveEquippedItems } from '../shop/equippedItems';
import { loadDaySummary } from '../visit/visitQueries';
import { resolveIslandSkin } from './islandSkin';

const createAppearance = ({ settings, ownedItems }, isMember) => {
  const { companionId } = resolveEquippedItems(ownedItems, isMember);
  const { startColor, endColor, accentColor, symbolName } = resolveIslandSkin(
    settings.islandSkin,
    isMember,
  );
  return {
    companionId,
    companionName: getCompanionName(companionId),
    startColor,
    endColor,
    accentColor,
    symbolName,
  };
};

/**
 * `visitCount` holds on `dayNumber`, and `streak` until the day after
 * `streakEndDayNumber`, so a widget derives later days without the app.
 */
const loadSummary = async platform => {
  const today = getLocalDate(platform.locale);
  const dayNumber = toDayNumber(today);
  const summary = await loadDaySummary(platform, today);
  return {
    ...summary,
    dayNumber,
    streakEndDayNumber: summary.visitCount > 0 ? dayNumber : dayNumber - 1,
  };
};

/**
 * Returns all that native code knows about the user, in the shape of
 * ExtensionSnapshot.swift. With the lock on, it has no summary.
 */
export const createSnapshot = async (platform, source) => {
  const { settings, session, entitlement } = source;
  return {
    maxDurationSec: MAX_DURATION_SEC,
    session: session && { id: session.id, startedAt: session.startedAt },
    summary: settings.lockOn ? null : await loadSummary(platform),
    appearance: createAppearance(source, false),
    membership: entitlement && {
      expiresAt: entitlement.expiresAt,
      appearance: createAppearance(source, true),
    },
    longSitReminder: {
      ...LONG_SIT_REMINDER,
      delayMinutes: settings.remindLongSit ? settings.longSitMin : null,
    },
    missedDayIdPrefix: MISSED_DAY_REMINDER.idPrefix,
  };
};
