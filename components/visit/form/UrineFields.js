import { memo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { toLocalDate } from '../../../utils/dates';
import { UrineColourField } from '../../urine/UrineColourField';

/** Connects the urine colour chart to the visit form. */
export const UrineFields = memo(({ visitId }) => {
  const colour = useController({ name: 'urineColour' });
  const flags = useController({ name: 'urineFlags' });
  const bloodSeen = useController({ name: 'bloodSeen' });
  const [startedAt, utcOffsetMinutes] = useWatch({
    name: ['startedAt', 'utcOffsetMinutes'],
  });

  return (
    <UrineColourField
      visitId={visitId}
      startedAt={startedAt}
      utcOffsetMinutes={utcOffsetMinutes}
      localDate={toLocalDate(startedAt, utcOffsetMinutes)}
      colour={colour.field.value}
      flags={flags.field.value}
      isBloodSeen={bloodSeen.field.value}
      error={colour.fieldState.error?.message}
      onColourChange={colour.field.onChange}
      onFlagsChange={flags.field.onChange}
      onBloodSeenChange={bloodSeen.field.onChange}
    />
  );
});
