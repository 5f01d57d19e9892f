import { usePdfExport } from '../../hooks/reports/usePdfExport';
import { formatPeriod } from '../../services/reports/reportPeriod';
import { formatCount } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { ProgressBar } from '../common/ProgressBar';
import { SectionHeading } from '../common/SectionHeading';
import { TextButton } from '../common/TextButton';
import { renderTextImage } from './renderTextImage';

// Progress is inline, because iOS cannot open the share sheet while a modal closes.
export const PdfSection = ({ summary, captureElement }) => {
  const pdfExport = usePdfExport(options =>
    renderTextImage(captureElement, options),
  );

  return (
    <Card>
      <SectionHeading title="For your doctor" />
      <AppText color="textSecondary">
        A summary of {formatPeriod(summary.period)} and a table of its{' '}
        {formatCount(summary.visitCount, 'visit')}, including your notes and any
        blood you marked.
      </AppText>
      {pdfExport.isBusy ? (
        <>
          <ProgressBar
            label="Making the PDF"
            progress={pdfExport.percent / 100}
          />
          <TextButton
            title="Cancel"
            label="Cancel the PDF"
            onPress={pdfExport.cancel}
          />
        </>
      ) : (
        <Button
          title="Share PDF"
          icon="file-document-outline"
          variant="secondary"
          onPress={() => pdfExport.run(summary)}
        />
      )}
      <FieldError message={pdfExport.error} />
    </Card>
  );
};
