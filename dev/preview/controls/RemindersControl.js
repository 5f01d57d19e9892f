import { useEffect, useReducer } from 'react';
import { ControlCheckbox } from './ControlCheckbox';
import { ControlSection } from './ControlSection';

const REFRESH_INTERVAL_MS = 1000;

const describeSchedule = ([next, ...later]) =>
  next
    ? `${later.length + 1} scheduled. Next: ${next.id}, ${new Date(
        next.timestamp,
      ).toLocaleString()}.`
    : 'Nothing is scheduled.';

export const RemindersControl = ({ platform: { notifications } }) => {
  const [, refresh] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const timerId = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, []);

  return (
    <ControlSection
      title="Notifications"
      description={describeSchedule(notifications.listScheduled())}
    >
      <ControlCheckbox
        label="Notifications denied"
        defaultChecked={notifications.getPermission() === 'denied'}
        onChange={isDenied =>
          notifications.setPermission(isDenied ? 'denied' : 'granted')
        }
      />
      <div className="button-row">
        {notifications.listDelivered().map(({ id, title, body, timestamp }) => (
          <button
            key={`${id}:${timestamp}`}
            title={body}
            onClick={() => notifications.tapNotification(id)}
          >
            Open “{title}”
          </button>
        ))}
      </div>
    </ControlSection>
  );
};
