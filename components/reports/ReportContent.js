import { useState } from 'react';
import { useToday } from '../../hooks/useToday';
import {
  formatPeriod,
  getPeriodUnit,
  toPeriod,
} from '../../services/reports/reportPeriod';
import { useGetReportSummaryQuery } from '../../store/reports/reportsApi';
import { SpotIllustration } from '../art/SpotIllustration';
import { Deferred } from '../common/Deferred';
import { QueryContent } from '../common/QueryContent';
import { ScrollContent } from '../common/ScrollContent';
import { StateMessage } from '../common/StateMessage';
import { CardSection } from './CardSection';
import { PdfSection } from './PdfSection';
import { PeriodPicker } from './PeriodPicker';

export const ReportContent = ({ captureElement }) => {
  const today = useToday();
  const [period, setPeriod] = useState(toPeriod(today, 'month'));
  const query = useGetReportSummaryQuery({ period, today });

  return (
    <ScrollContent>
      <PeriodPicker
        period={period}
        firstVisitDate={query.data?.firstVisitDate}
        onChange={setPeriod}
      />
      <QueryContent query={query} errorTitle="This report couldn’t be loaded">
        {summary =>
          summary.visitCount === 0 ? (
            <StateMessage
              art={<SpotIllustration name="report" />}
              title={`No visits in ${formatPeriod(summary.period)}`}
              message={`Choose another ${getPeriodUnit(
                summary.period,
              )}, or log a visit to start a report.`}
            />
          ) : (
            <>
              <CardSection summary={summary} captureElement={captureElement} />
              <Deferred>
                {/* The key cancels a running export when the period changes. */}
                <PdfSection
                  key={summary.period}
                  summary={summary}
                  captureElement={captureElement}
                />
              </Deferred>
            </>
          )
        }
      </QueryContent>
    </ScrollContent>
  );
};
