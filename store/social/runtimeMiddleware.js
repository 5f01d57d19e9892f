import { createAction } from '@reduxjs/toolkit';

/** Dispatching this returns the store's runtime object. */
export const runtimeRequested = createAction('social/runtimeRequested');

/**
 * Gives each store one mutable object for the social feature's live resources,
 * which do not belong in the state.
 */
export const runtimeMiddleware = () => {
  const runtime = {
    connection: null,
    deletionTask: null,
    hasResetFailed: false,
  };
  return next => action =>
    runtimeRequested.match(action) ? runtime : next(action);
};
