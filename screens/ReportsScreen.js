import { StackScreen } from '../components/layout/StackScreen';
import { CaptureStage } from '../components/reports/CaptureStage';
import { ReportContent } from '../components/reports/ReportContent';
import { useIsMember } from '../hooks/membership/useIsMember';
import { useCaptureQueue } from '../hooks/reports/useCaptureQueue';
import { MembershipScreen } from './MembershipScreen';

/** A non-member sees the Membership screen in its place, until a purchase. */
export const ReportsScreen = props => {
  const isMember = useIsMember();
  const { jobs, captureElement } = useCaptureQueue();

  if (!isMember) {
    return <MembershipScreen {...props} />;
  }
  return (
    <CaptureStage jobs={jobs}>
      <StackScreen title="Reports">
        <ReportContent captureElement={captureElement} />
      </StackScreen>
    </CaptureStage>
  );
};
