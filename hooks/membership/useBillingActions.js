import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { usePlatform } from '../../context/PlatformContext';
import {
  manageMembership,
  purchaseMembership,
  restoreMembership,
} from '../../store/membership/membershipThunks';
import { useAsyncAction } from '../useAsyncAction';

const THUNKS = {
  purchase: purchaseMembership,
  restore: restoreMembership,
  manage: manageMembership,
};

/**
 * Runs one store request at a time. `name` is the latest request, and `status`
 * or `error` is its outcome.
 */
export const useBillingActions = () => {
  const dispatch = useDispatch();
  const { haptics } = usePlatform();
  const [request, setRequest] = useState({ name: null, status: null });

  const { run, isBusy, error } = useAsyncAction(async (name, productId) => {
    setRequest({ name, status: null });
    const status = await dispatch(THUNKS[name](productId));
    setRequest({ name, status });
    if (status === 'purchased' || status === 'restored') {
      haptics.playSuccess();
    }
  }, 'Something went wrong. Please try again.');

  return {
    ...request,
    isBusy,
    error,
    purchasePlan: productId => run('purchase', productId),
    restorePurchases: () => run('restore'),
    openManagePage: () => run('manage'),
  };
};
