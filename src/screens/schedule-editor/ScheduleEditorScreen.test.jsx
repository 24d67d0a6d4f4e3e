import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeBackend } from '../../../dev/fakes/backend.js';
import { buildDevice, buildInstallation, buildZone } from '../../../dev/fakes/records.js';
import { pressByRole } from '../../../dev/testing/interactions.js';
import { renderApp } from '../../../dev/testing/render.jsx';
import { advanceTime } from '../../../dev/testing/timers.js';
import { ROW_HEIGHT } from './gridGeometry.js';

const SLOT_WIDTH = 10;
const DEFAULT_DAY = 'Eco 00:00 – 07:00, Comfort 07:00 – 23:00, Eco 23:00 – 24:00';

const getDayRow = (day) => screen.getByLabelText(new RegExp(`^${day}: `));
const readDay = (day) => getDayRow(day).props.accessibilityLabel.replace(`${day}: `, '');
const getPoint = (rowIndex, columnIndex) => ({
  x: columnIndex * SLOT_WIDTH + 1,
  y: rowIndex * ROW_HEIGHT + 1,
});

/** Opens an inherited schedule, by default of a zone in Auto, with Monday and Off selected. */
async function openEditor(path = '/schedules/zone/zone-1') {
  const backend = createFakeBackend({
    installations: [buildInstallation()],
    zones: [buildZone({ mode: 'auto' })],
    devices: [buildDevice({ online: false })],
  });
  await renderApp({ path, backend });
  fireEvent(await screen.findByLabelText(/^Hours of/), 'layout', {
    nativeEvent: { layout: { width: 24 * SLOT_WIDTH } },
  });
  fireEvent.press(getDayRow('Monday'));
  fireEvent.press(screen.getByLabelText('Off'));
  return backend;
}

async function dragBetween(startPoint, endPoint, finalState = State.END) {
  // Gesture Handler installs the callbacks of the latest render in an immediate.
  await advanceTime(0);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('paint'), [
      { state: State.BEGAN, ...startPoint },
      { state: State.ACTIVE, ...endPoint },
      { state: finalState, ...endPoint },
    ]),
  );
  await advanceTime(0);
}

async function pickTime(label, time) {
  await pressByRole('button', label);
  fireEvent.changeText(await screen.findByTestId('date-time-picker'), time);
  await pressByRole('button', 'Done');
}

test('a backward drag across rows paints every slot between its ends', async () => {
  await openEditor();

  await dragBetween(getPoint(3, 19), getPoint(1, 4));

  expect(readDay('Monday')).toBe('Eco 00:00 – 07:00, Off 07:00 – 23:00, Eco 23:00 – 24:00');
});

test('a drag that leaves the grid stops at the end of the day', async () => {
  await openEditor();

  await dragBetween(getPoint(1, 4), getPoint(6, 30));

  expect(readDay('Monday')).toBe('Eco 00:00 – 07:00, Off 07:00 – 24:00');
  expect(readDay('Tuesday')).toBe(DEFAULT_DAY);
});

test('a cancelled drag paints nothing', async () => {
  await openEditor();

  await dragBetween(getPoint(0, 0), getPoint(3, 23), State.CANCELLED);

  expect(readDay('Monday')).toBe(DEFAULT_DAY);
});

test('undo reverts only the last edit', async () => {
  await openEditor();
  await dragBetween(getPoint(0, 0), getPoint(3, 19));
  await dragBetween(getPoint(3, 20), getPoint(3, 23));

  await pressByRole('button', 'Undo');

  expect(readDay('Monday')).toBe('Off 00:00 – 23:00, Eco 23:00 – 24:00');
});

test('the day before Monday is Sunday', async () => {
  await openEditor();

  await pressByRole('button', 'Previous day');

  expect(screen.getByLabelText('Hours of Sunday')).toBeOnTheScreen();
});

test('a day is copied to the weekend', async () => {
  await openEditor();
  await dragBetween(getPoint(0, 0), getPoint(3, 23));

  await pressByRole('button', 'Copy day');
  fireEvent.press(await screen.findByText('Weekend'));
  await pressByRole('button', 'Copy');

  expect(['Friday', 'Saturday', 'Sunday'].map(readDay)).toEqual([
    DEFAULT_DAY,
    'Off 00:00 – 24:00',
    'Off 00:00 – 24:00',
  ]);
});

test('a block entered by its times continues past midnight', async () => {
  await openEditor();

  await pressByRole('button', 'Enter times');
  await pickTime(/^From/, '23:00');
  await pickTime(/^Until/, '07:00');
  await pressByRole('button', 'Add');

  expect(readDay('Monday')).toMatch(/Off 23:00 – 24:00$/);
  expect(readDay('Tuesday')).toMatch(/^Off 00:00 – 07:00/);
});

test('a template replaces the week', async () => {
  await openEditor();

  await pressByRole('button', 'Templates');
  await pressByRole('button', 'Office hours');

  expect(readDay('Friday')).toContain('Comfort 08:00 – 18:00');
  expect(readDay('Saturday')).toBe('Anti-frost 00:00 – 24:00');
});

test('an edit made while a save is in flight stays in the draft', async () => {
  const backend = await openEditor();
  const routeKey = 'PUT /schedules/:targetType/:targetId';
  const saveSchedule = backend.routes[routeKey];
  let finishSave;
  backend.routes[routeKey] = (request) =>
    new Promise((resolve) => {
      finishSave = () => resolve(saveSchedule(request));
    });
  await dragBetween(getPoint(0, 0), getPoint(1, 23));
  await pressByRole('button', 'Save schedule');

  await dragBetween(getPoint(2, 0), getPoint(3, 23));
  await act(async () => finishSave());

  await screen.findByText('Schedule saved');
  expect(readDay('Monday')).toBe('Off 00:00 – 24:00');
});

test('saving for an offline product says when the schedule will reach it', async () => {
  await openEditor('/schedules/device/device-1');
  await dragBetween(getPoint(0, 0), getPoint(1, 23));

  await pressByRole('button', 'Save schedule');

  expect(await screen.findByText(/Bay window gets it when it’s back online/)).toBeOnTheScreen();
});
