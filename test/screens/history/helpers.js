import { screen } from '@testing-library/react-native';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { grantMembership } from '../../helpers/membership';
import { press, renderApp } from '../../helpers/renderApp';
import { seedVisits } from '../../helpers/visits';

/** Launches the app with the given visits and opens the History tab. */
export const openHistory = async (
  visitOptions,
  { isMember = false, ...platformOptions } = {},
) => {
  const platform = await createTestPlatform(platformOptions);
  if (isMember) {
    grantMembership(platform);
  }
  await seedVisits(platform, visitOptions);
  await renderApp(platform);
  await press('History');
  return platform;
};

export const queryRows = () => screen.queryAllByLabelText(/^Visit at /);

export const queryMonthTitle = monthName =>
  screen.queryByLabelText(`${monthName}, choose a month`);
