import { TIME_ZONE_CENTERS } from '../../../constants/toilets';
import { TOKYO_STATION } from '../../../test/fakes/toilets/createFakeLocation';
import { ControlSection } from './ControlSection';

const STATUS_LABELS = {
  found: 'Allowed',
  denied: 'Denied',
  servicesOff: 'Services off',
  unavailable: 'No signal',
};

const POSITIONS = {
  'Tokyo Station': TOKYO_STATION,
  London: TIME_ZONE_CENTERS['Europe/London'],
  'New York': TIME_ZONE_CENTERS['America/New_York'],
  'Mount Fuji': { lat: 35.3606, lon: 138.7274 },
};

export const ToiletsControl = ({ platform: { location } }) => {
  const { status, position } = location.getState();
  const positionNames = Object.keys(POSITIONS);

  return (
    <ControlSection
      title="Location"
      description="Applies to the next search near you."
    >
      <label>
        Permission
        <select
          defaultValue={status}
          onChange={event => location.setState({ status: event.target.value })}
        >
          {Object.entries(STATUS_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label>
        Position
        <select
          defaultValue={positionNames.find(
            name => POSITIONS[name].lat === position.lat,
          )}
          onChange={event =>
            location.setState({ position: POSITIONS[event.target.value] })
          }
        >
          {positionNames.map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </ControlSection>
  );
};
