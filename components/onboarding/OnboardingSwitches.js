import { HealthSwitch } from '../health/HealthSwitch';
import { NotificationsSwitch } from '../reminders/NotificationsSwitch';
import { SyncSwitch } from '../sync/SyncSwitch';

/** The optional switches of the last page. Each hides itself where unsupported. */
export const OnboardingSwitches = () => (
  <>
    <NotificationsSwitch />
    <HealthSwitch />
    <SyncSwitch />
  </>
);
