import { Notice } from '../common/Notice';

export const BloodAdvisory = () => (
  <Notice
    tone="danger"
    icon="doctor"
    title="Please see a doctor about blood"
    message="It often has a simple cause, but it needs checking, even if it happened once. Ask for an urgent appointment for blood in urine, black or dark red stool, or bloody diarrhea. Get emergency help if the bleeding won’t stop, the water turns red or you see large clots."
  />
);
