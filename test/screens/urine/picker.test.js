import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { UrineColourField } from '../../../components/urine/UrineColourField';
import { HEALTH_SOURCES } from '../../../constants/healthSources';
import { FLUID_LIMIT_NOTE } from '../../../constants/urineWording';
import { ModalRoot } from '../../../components/common/ModalRoot';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { silenceWarnings } from '../../helpers/logging';
import { press, renderComponent, waitUntilIdle } from '../../helpers/renderApp';
import { buildVisit, seedVisits } from '../../helpers/visits';

// The heading is the field's first child, so its renders count the field's.
jest.mock('../../../components/common/SectionHeading', () => {
  const actual = jest.requireActual(
    '../../../components/common/SectionHeading',
  );
  return { SectionHeading: jest.fn(actual.SectionHeading) };
});

const COLUMN_WIDTH = 40;
const FLAGS_BUTTON = 'Pink, brown, cloudy or something else?';

let formValues;

const Form = ({ at = '2026-06-17T15:00:00Z', visitId }) => {
  const [colour, setColour] = useState(null);
  const [flags, setFlags] = useState([]);
  const [isBloodSeen, setIsBloodSeen] = useState(false);
  const { startedAt, localDate, utcOffsetMinutes } = buildVisit({ at });
  formValues = { colour, flags, isBloodSeen };
  return (
    <ModalRoot>
      <UrineColourField
        {...formValues}
        {...{ startedAt, localDate, utcOffsetMinutes, visitId }}
        onColourChange={setColour}
        onFlagsChange={setFlags}
        onBloodSeenChange={setIsBloodSeen}
      />
    </ModalRoot>
  );
};

const renderForm = async ({ visits = [], ...formProps } = {}) => {
  const platform = await createTestPlatform();
  await seedVisits(platform, visits);
  await renderComponent(<Form {...formProps} />, platform);
  fireEvent(screen.getByLabelText('Urine colour'), 'layout', {
    nativeEvent: { layout: { width: 8 * COLUMN_WIDTH } },
  });
  return platform;
};

/** Starts a drag through the horizontal `positions` and leaves the finger down. */
const startDrag = ([firstX, ...otherPositions]) => {
  const drag = createGestureController('urine-shade-drag');
  act(() => {
    drag.begin({ x: firstX });
    drag.activate({ x: firstX });
  });
  otherPositions.forEach(x => act(() => drag.update({ x })));
  return drag;
};

const swipeComparison = async translationX => {
  const swipe = createGestureController('urine-compare-swipe');
  act(() => {
    swipe.begin();
    swipe.activate();
    swipe.end({ translationX, velocityX: 0 });
  });
  await waitUntilIdle();
};

const tickFlag = async name => {
  await press(FLAGS_BUTTON);
  await press(new RegExp(`^${name}\\.`));
  await press('Done');
};

describe('selection', () => {
  test('no shade is preselected', async () => {
    await renderForm();
    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(8);
  });

  test('a tap selects a shade and explains it', async () => {
    const { haptics } = await renderForm();
    await press(/^Colour 5,/);
    expect(formValues.colour).toBe(5);
    expect(screen.getByText('5 · Dark yellow')).toBeOnTheScreen();
    expect(screen.getByText('Have a glass of water soon.')).toBeOnTheScreen();
    expect(screen.getByText(FLUID_LIMIT_NOTE)).toBeOnTheScreen();
    expect(haptics.playedEffects).toEqual(['selection']);
  });

  test('a screen reader gets the number, name, band and state, and can select', async () => {
    await renderForm();
    const name = 'Colour 7, Amber, Drink now';
    // Assistive technology activates a control with a click and no touch events.
    const target = {};
    fireEvent(screen.getByRole('radio', { name, checked: false }), 'click', {
      target,
      currentTarget: target,
      nativeEvent: {},
    });
    await waitUntilIdle();
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      name,
    );
  });
});

describe('a drag', () => {
  test('updates the readout under the finger and commits on release', async () => {
    await renderForm({
      visits: [{ at: '2026-06-17T07:00:00Z', urineColour: 5 }],
    });
    const drag = startDrag([10, 100]);
    expect(screen.getByText('Lighter than last time (5).')).toBeOnTheScreen();
    act(() => drag.update({ x: 250 }));
    expect(screen.getByText('7 · Amber')).toBeOnTheScreen();
    expect(screen.getByText('Darker than last time (5).')).toBeOnTheScreen();
    expect(formValues.colour).toBeNull();
    act(() => drag.end());
    expect(formValues.colour).toBe(7);
  });

  test('ticks once per shade', async () => {
    const { haptics } = await renderForm();
    startDrag([10, 20, 50, 60, 90]);
    expect(haptics.playedEffects).toHaveLength(3);
  });

  test.each([
    [-50, 1],
    [900, 8],
  ])('past the strip, at %i, selects %i', async (x, expected) => {
    await renderForm();
    const drag = startDrag([150, x]);
    act(() => drag.end());
    expect(formValues.colour).toBe(expected);
  });

  test('restores the selection when the system cancels it', async () => {
    await renderForm();
    await press(/^Colour 2,/);
    const drag = startDrag([50, 300]);
    act(() => drag.cancel());
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      /^Colour 2,/,
    );
  });

  test('is not undone by a press on its first vial at release', async () => {
    await renderForm();
    const drag = startDrag([10, 220]);
    act(() => drag.end());
    await press(/^Colour 1,/);
    expect(formValues.colour).toBe(6);
    await press(/^Colour 1,/);
    expect(formValues.colour).toBe(1);
  });

  test('re-renders the picker alone', async () => {
    await renderForm();
    SectionHeading.mockClear();
    const drag = startDrag([10, 50, 90, 130, 170, 210, 250, 290]);
    expect(screen.getByText('8 · Dark amber')).toBeOnTheScreen();
    expect(SectionHeading).not.toHaveBeenCalled();
    act(() => drag.end());
    expect(SectionHeading).toHaveBeenCalledTimes(1);
  });
});

describe('the previous reading', () => {
  silenceWarnings();

  test('is the last earlier visit with a colour, and not the edited visit', async () => {
    await renderForm({
      visitId: 'edited',
      visits: [
        { at: '2026-06-17T09:00:00Z', urineColour: 2 },
        { at: '2026-06-17T10:00:00Z', kind: 'stool' },
        { at: '2026-06-17T11:00:00Z', urineColour: 6, id: 'edited' },
        { at: '2026-06-17T16:00:00Z', urineColour: 8 },
      ],
    });
    expect(screen.getByText('Last time: 2 · Straw')).toBeOnTheScreen();
  });

  test('from yesterday makes a dark morning normal', async () => {
    await renderForm({
      at: '2026-06-17T07:00:00Z',
      visits: [{ at: '2026-06-16T21:00:00Z', urineColour: 2 }],
    });
    await press(/^Colour 7,/);
    expect(screen.getByText('Darker is normal first thing.')).toBeOnTheScreen();
  });

  test('failing to load leaves the picker usable', async () => {
    const platform = await createTestPlatform();
    platform.database.failWhen(sql => sql.includes('urine_colour IS NOT NULL'));
    await renderComponent(<Form />, platform);
    await press(/^Colour 4,/);
    expect(formValues.colour).toBe(4);
  });
});

describe('Compare', () => {
  test('chooses the shade that a swipe reaches', async () => {
    await renderForm();
    await press(/^Colour 2,/);
    await press('Compare shades');
    await swipeComparison(-300);
    await press('Choose shade 3');
    expect(formValues.colour).toBe(3);
    expect(screen.queryByText('Use good light')).toBeNull();
  });

  test('stops at the end of the scale', async () => {
    await renderForm();
    await press(/^Colour 2,/);
    await press('Compare shades');
    await press('Lighter shade');
    await swipeComparison(300);
    expect(screen.getByLabelText('Choose shade 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lighter shade')).toBeDisabled();
  });

  test('selects nothing when closed', async () => {
    await renderForm();
    await press('Compare shades');
    await press('Darker shade');
    await press('Close Compare');
    expect(formValues.colour).toBeNull();
  });
});

describe('flags', () => {
  test.each([
    [
      'Colourless',
      'colourless',
      /drinking a lot.*mention it to a doctor/,
      false,
    ],
    ['Bright yellow', 'brightYellow', /B vitamins.*nothing to do/, false],
    ['Orange', 'orange', /carotene.*promptly if your skin or eyes/, false],
    ['Pink or red', 'pinkRed', /beetroot.*urgent appointment.*once/, true],
    ['Brown', 'brown', /medicines.*urgent appointment.*immediately/, true],
    ['Blue or green', 'blueGreen', /food dyes.*See a doctor/, false],
    ['Cloudy', 'cloudy', /crystals.*infection.*fever/, false],
    ['Foamy', 'foamy', /fast stream.*See a doctor/, false],
  ])('%s shows its advisory', async (name, value, expectedText, isUrgent) => {
    await renderForm();
    await tickFlag(name);
    expect(formValues.flags).toEqual([value]);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/see a doctor urgently/) !== null).toBe(isUrgent);
  });

  test('pink or red offers to tick blood seen', async () => {
    await renderForm();
    await tickFlag('Pink or red');
    expect(formValues.isBloodSeen).toBe(false);
    await press('Tick “Blood seen”');
    expect(formValues.isBloodSeen).toBe(true);
    expect(screen.queryByText('Tick “Blood seen”')).toBeNull();
  });

  test('a tint asks for the closest shade and gives no verdict', async () => {
    await renderForm();
    await tickFlag('Orange');
    expect(
      screen.getByText('Choose the closest in lightness.'),
    ).toBeOnTheScreen();
    await press('Colour 7, Amber, Dark');
    expect(
      screen.queryAllByText(/drink|water|hydrated/i, {
        includeHiddenElements: true,
      }),
    ).toEqual([]);
  });

  test('colourless selects shade 1 until a darker shade is chosen', async () => {
    await renderForm();
    await tickFlag('Colourless');
    expect(formValues.colour).toBe(1);
    await press(/^Colour 3,/);
    expect(formValues).toMatchObject({ colour: 3, flags: [] });
  });
});

describe('the guide', () => {
  silenceWarnings();

  const turnTipsOff = () =>
    fireEvent(screen.getByLabelText('Hydration tips'), 'valueChange', false);

  test('keeps the selection', async () => {
    await renderForm();
    await press(/^Colour 6,/);
    await press('Urine colour guide');
    expect(screen.getByText('When to see a doctor')).toBeOnTheScreen();
    await press('Close Urine colour guide');
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      /^Colour 6,/,
    );
  });

  test('its switch replaces every band label and tip', async () => {
    await renderForm();
    await press('Urine colour guide');
    turnTipsOff();
    await press('Colour 8, Dark amber, Dark');
    expect(screen.getByText('In the dark range.')).toBeOnTheScreen();
    expect(
      screen.queryAllByText(
        /^Hydrated|Looks.*hydrated|drink (soon|now)|glass of water/i,
        { includeHiddenElements: true },
      ),
    ).toEqual([]);
  });

  test('says when the switch cannot be saved', async () => {
    const { keyValueStore } = await renderForm();
    await press('Urine colour guide');
    keyValueStore.failWhen(methodName => methodName === 'setString');
    turnTipsOff();
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });

  test('opens a source', async () => {
    const { linking } = await renderForm();
    await press('Urine colour guide');
    await press(HEALTH_SOURCES[0].title);
    expect(linking.openedUrls).toEqual([HEALTH_SOURCES[0].url]);
  });

  test('gives the address of a source that fails to open', async () => {
    const { linking } = await renderForm();
    linking.openUrl = () =>
      Promise.reject(new Error('No handler for the URL.'));
    await press('Urine colour guide');
    await press(HEALTH_SOURCES[0].title);
    expect(
      screen.getByText(HEALTH_SOURCES[0].url, { exact: false }),
    ).toBeOnTheScreen();
  });
});
