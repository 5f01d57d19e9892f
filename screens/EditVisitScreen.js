import { useDispatch } from 'react-redux';
import { QueryContent } from '../components/common/QueryContent';
import { MissingVisit } from '../components/history/MissingVisit';
import { StackScreen } from '../components/layout/StackScreen';
import { VisitEditor } from '../components/visit/VisitEditor';
import { useFormDefaults } from '../hooks/visit/useFormDefaults';
import { useGetVisitQuery } from '../store/visit/visitApi';
import { updateVisit } from '../store/visit/visitThunks';

export const EditVisitScreen = ({ route }) => {
  const { visitId } = route.params;
  const dispatch = useDispatch();
  const query = useGetVisitQuery(visitId);
  const defaults = useFormDefaults();

  const renderVisit = visit =>
    visit ? (
      <VisitEditor
        visitId={visitId}
        initialFields={visit}
        scrollingApps={defaults.scrollingApps}
        onSave={fields => dispatch(updateVisit({ visitId, fields }))}
      />
    ) : (
      <MissingVisit />
    );

  return (
    <StackScreen title="Edit visit">
      {defaults &&
        // A failed refetch must not replace a form that holds the user's edits.
        (query.data ? (
          renderVisit(query.data)
        ) : (
          <QueryContent query={query}>{renderVisit}</QueryContent>
        ))}
    </StackScreen>
  );
};
