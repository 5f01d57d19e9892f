import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useVisitForm } from '../../hooks/visit/useVisitForm';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { VisitForm } from './form/VisitForm';

/** The visit form as a screen's body. It goes back after `onSave` succeeds. */
export const VisitEditor = ({ initialFields, onSave, ...formProps }) => {
  const navigation = useNavigation();
  const form = useVisitForm(initialFields, initialFields.startedAt);
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(form.formState.isDirty && !isSaved, ({ data }) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const saveFields = async fields => {
    await onSave(fields);
    setIsSaved(true);
  };

  const discardChanges = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <>
      <VisitForm form={form} onSave={saveFields} {...formProps} />
      {blockedAction && (
        <ConfirmDialog
          isDestructive
          title="Leave without saving?"
          message="What you’ve entered here will be lost."
          confirmTitle="Leave"
          cancelTitle="Keep editing"
          onConfirm={discardChanges}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </>
  );
};
