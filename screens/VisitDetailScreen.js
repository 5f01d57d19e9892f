import { QueryContent } from '../components/common/QueryContent';
import { ScrollContent } from '../components/common/ScrollContent';
import { MissingVisit } from '../components/history/MissingVisit';
import { VisitActions } from '../components/history/VisitActions';
import { VisitDetails } from '../components/history/VisitDetails';
import { StackScreen } from '../components/layout/StackScreen';
import { useVisitDetail } from '../hooks/history/useVisitDetail';

export const VisitDetailScreen = ({ navigation, route }) => {
  const { visitId } = route.params;
  const { query, visit, deletion } = useVisitDetail(visitId);

  return (
    <StackScreen title="Visit">
      <ScrollContent>
        <QueryContent query={query} errorTitle="This visit couldn’t be loaded">
          {() => (visit ? <VisitDetails visit={visit} /> : <MissingVisit />)}
        </QueryContent>
      </ScrollContent>
      {visit && !query.isError && (
        <VisitActions
          deletion={deletion}
          onEdit={() => navigation.navigate('EditVisit', { visitId })}
        />
      )}
    </StackScreen>
  );
};
