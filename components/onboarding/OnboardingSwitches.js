import { NotificationsSwitch } from '../reminders/NotificationsSwitch';

/** The optional switches of the last page. Each hides itself where unsupported. */
export const OnboardingSwitches = () => (
  <>
    <NotificationsSwitch />
  </>
);
