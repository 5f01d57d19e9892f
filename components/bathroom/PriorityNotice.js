import { useAdvisoryFinding } from '../../hooks/insights/useAdvisoryFinding';
import { BackupSuggestion } from '../backup/BackupSuggestion';
import { LastingChangeAdvisory } from '../insights/LastingChangeAdvisory';
import { SyncAttentionNotice } from '../sync/SyncAttentionNotice';
import { DarkUrineAdvisory } from '../urine/DarkUrineAdvisory';

/** The most important notice. The next one appears when it is dismissed. */
export const PriorityNotice = () => {
  const lastingChange = useAdvisoryFinding('lastingChange');
  const darkUrine = useAdvisoryFinding('darkUrine');

  if (lastingChange) {
    return <LastingChangeAdvisory />;
  }
  if (darkUrine) {
    return <DarkUrineAdvisory />;
  }
  return (
    <>
      <SyncAttentionNotice />
      <BackupSuggestion />
    </>
  );
};
