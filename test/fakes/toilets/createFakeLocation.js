export const TOKYO_STATION = { lat: 35.68124, lon: 139.76713 };

/** `state` is `{status, position}`; only the status 'found' reveals the position. */
export const createFakeLocation = initialState => {
  let state = { status: 'found', position: TOKYO_STATION, ...initialState };
  const location = {
    promptCount: 0,
    serviceSettingsOpenCount: 0,
    getPosition: async ({ canPrompt }) => {
      if (canPrompt && state.status === 'denied') {
        location.promptCount += 1;
      }
      return state.status === 'found' ? state : { status: state.status };
    },
    openServiceSettings: async () => {
      location.serviceSettingsOpenCount += 1;
    },
    getState: () => state,
    setState: changes => {
      state = { ...state, ...changes };
    },
  };
  return location;
};
