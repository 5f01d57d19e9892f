import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useGetVisitQuery } from '../../store/visit/visitApi';
import { deleteVisit } from '../../store/visit/visitThunks';
import { useAsyncAction } from '../useAsyncAction';

/** Loads a visit and deletes it. `visit` is null when it does not exist. */
export const useVisitDetail = visitId => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const query = useGetVisitQuery(visitId);
  // Rendered during the closing transition, when the query already returns null.
  const [deletedVisit, setDeletedVisit] = useState(null);

  const deletion = useAsyncAction(async () => {
    setDeletedVisit(query.data);
    try {
      await dispatch(deleteVisit(visitId));
    } catch (error) {
      setDeletedVisit(null);
      throw error;
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, 'The visit couldn’t be deleted, so it’s still here. Try again.');

  return { query, visit: deletedVisit ?? query.data, deletion };
};
