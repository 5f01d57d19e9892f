import { DEFAULT_APP_ICON } from '../../../constants/appIcons';

export const createFakeAppIcon = () => {
  const appliedIconIds = [];
  let isFailing = false;

  return {
    getIconId: async () => appliedIconIds.at(-1) ?? DEFAULT_APP_ICON.id,
    setIconId: async iconId => {
      if (isFailing) {
        throw new Error(`Simulated failure to set iconId ${iconId}.`);
      }
      appliedIconIds.push(iconId);
    },

    appliedIconIds,
    setFailing: value => {
      isFailing = value;
    },
  };
};
