import { formatCount } from '../../utils/format';

const listChanges = ({ added, updated, deleted }) =>
  [
    [added, 'added'],
    [updated, 'updated'],
    [deleted, 'deleted'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, verb]) => `${formatCount(count, 'visit')} ${verb}`)
    .join(', ');

export const describeRestorePreview = ({ added, updated, deleted }) => {
  const sentences = [
    added > 0 && `${formatCount(added, 'visit')} will be added.`,
    updated > 0 &&
      `${formatCount(updated, 'visit')} will be updated with later edits.`,
    deleted > 0 &&
      `${formatCount(
        deleted,
        'visit',
      )} that you deleted before this backup will be deleted here too.`,
  ];
  return (
    sentences.filter(Boolean).join(' ') ||
    'No visits will be added or changed on this phone.'
  );
};

export const describeRestoreResult = visitCounts =>
  `Backup restored: ${listChanges(visitCounts) || 'no new visits'}`;
