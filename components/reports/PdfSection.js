import { View } from 'react-native';
import { usePdfExport } from '../../hooks/reports/usePdfExport';
import { formatPeriod } from '../../services/reports/reportPeriod';
import { formatCount } from '../../utils/format';
import { MeterRow } from '../charts/MeterRow';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { SectionHeading } from '../common/SectionHeading';
import { TextButton } from '../common/TextButton';
import { renderTextImage } from './renderTextImage';

const PROGRESS_LABEL = 'Making the PDF';

// Progress is inline, because iOS cannot open the share sheet while a modal closes.
export const PdfSection = ({ summary, captureElement }) => {
  const pdfExport = usePdfExport(options =>
    renderTextImage(captureElement, options),
  );
  const { percent } = pdfExport;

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
          <View
            accessible
            role="progressbar"
            aria-label={PROGRESS_LABEL}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
          >
            <MeterRow
              label={PROGRESS_LABEL}
              value={`${percent}%`}
              fraction={percent / 100}
            />
          </View>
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
