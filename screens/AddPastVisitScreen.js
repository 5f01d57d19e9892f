import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { StackScreen } from '../components/layout/StackScreen';
import { VisitEditor } from '../components/visit/VisitEditor';
import { usePlatform } from '../context/PlatformContext';
import { useFormDefaults } from '../hooks/visit/useFormDefaults';
import {
  createDraftFields,
  createPastDraft,
} from '../services/visit/visitDraft';
import { saveVisit } from '../store/visit/visitThunks';

export const AddPastVisitScreen = ({ route }) => {
  const dispatch = useDispatch();
  const { locale } = usePlatform();
  const defaults = useFormDefaults();
  const [draft] = useState(() =>
    createPastDraft(locale, route.params?.localDate ?? undefined),
  );

  return (
    <StackScreen title="Add past visit" subtitle="Past visits don’t earn rolls">
      {defaults && (
        <VisitEditor
          visitId={draft.id}
          initialFields={createDraftFields(draft, defaults.kind)}
          scrollingApps={defaults.scrollingApps}
          onSave={fields => dispatch(saveVisit({ draft, fields }))}
        />
      )}
    </StackScreen>
  );
};
