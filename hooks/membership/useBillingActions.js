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
  switch: purchaseMembership,
  restore: restoreMembership,
  manage: manageMembership,
};

/**
 * Runs one store request at a time. `name` and `productId` describe the latest
 * request, and `status` or `error` is its outcome.
 */
export const useBillingActions = () => {
  const dispatch = useDispatch();
  const { haptics } = usePlatform();
  const [request, setRequest] = useState({ name: null, status: null });

  const { run, isBusy, error } = useAsyncAction(async (name, productId) => {
    setRequest({ name, productId, status: null });
    const status = await dispatch(THUNKS[name](productId));
    setRequest({ name, productId, status });
    if (status === 'purchased' || status === 'restored') {
      haptics.playSuccess();
    }
  }, 'The store didn’t answer. Try again in a moment.');

  return {
    ...request,
    isBusy,
    error,
    purchasePlan: productId => run('purchase', productId),
    switchPlan: productId => run('switch', productId),
    restorePurchases: () => run('restore'),
    openManagePage: () => run('manage'),
  };
};
