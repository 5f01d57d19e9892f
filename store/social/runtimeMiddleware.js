import { createAction } from '@reduxjs/toolkit';

/** Dispatching this returns the store's runtime object. */
export const runtimeRequested = createAction('social/runtimeRequested');

/**
 * Gives each store one mutable object for the social feature's live resources,
 * which do not belong in the state.
 */
export const runtimeMiddleware = () => {
  const runtime = { connection: null, deletionTask: null };
  return next => action =>
    runtimeRequested.match(action) ? runtime : next(action);
};

/** A thunk that returns the connection's commands, or undefined while it is closed. */
export const getCommands = () => dispatch =>
  dispatch(runtimeRequested()).connection?.commands;
