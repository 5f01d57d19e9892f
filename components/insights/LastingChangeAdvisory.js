import { DismissibleAdvisory } from './DismissibleAdvisory';

const TYPE_NAMES = { hard: '1 or 2', loose: '6 or 7' };

const getText = group => ({
  title: `Mostly ${group} for three weeks`,
  message: `In each of the last three weeks, most of your stools were type ${TYPE_NAMES[group]}. A change that lasts this long is worth taking to a doctor.`,
});

export const LastingChangeAdvisory = () => (
  <DismissibleAdvisory
    name="lastingChange"
    icon="stethoscope"
    getText={getText}
  />
);
