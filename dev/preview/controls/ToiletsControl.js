import { TIME_ZONE_CENTERS } from '../../../constants/toilets';
import { TOKYO_STATION } from '../../../test/fakes/toilets/createFakeLocation';
import { ControlSection } from './ControlSection';
import { ControlSelect } from './ControlSelect';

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
      <ControlSelect
        label="Permission"
        options={STATUS_LABELS}
        defaultValue={status}
        onChange={nextStatus => location.setState({ status: nextStatus })}
      />
      <ControlSelect
        label="Position"
        options={Object.fromEntries(positionNames.map(name => [name, name]))}
        defaultValue={positionNames.find(
          name => POSITIONS[name].lat === position.lat,
        )}
        onChange={name => location.setState({ position: POSITIONS[name] })}
      />
    </ControlSection>
  );
};
