import { screen } from '@testing-library/react-native';
import { renderApp } from '../../helpers/renderApp';

jest.mock('pdf-lib', () => {
  throw new Error('pdf-lib was evaluated at launch.');
});
jest.mock('@pdf-lib/fontkit', () => {
  throw new Error('@pdf-lib/fontkit was evaluated at launch.');
});

test('the app launches without evaluating the PDF libraries', async () => {
  await renderApp();
  expect(screen.getByLabelText('Start')).toBeOnTheScreen();
});
