import { screen } from '@testing-library/react-native';

import { renderWithServices } from '../../../dev/testing/render.jsx';
import TodayScheduleCard from './TodayScheduleCard.jsx';

async function renderCard({ mode = 'auto', startsAt = '2027-01-11T13:30Z' } = {}) {
  const status = {
    slots: Array(672).fill('comfort'),
    timeZone: 'Asia/Tokyo',
    slotMode: 'comfort',
    nextChange: startsAt && { mode: 'eco', startsAt: new Date(startsAt) },
  };
  renderWithServices(<TodayScheduleCard status={status} mode={mode} onPress={jest.fn()} />);
  await screen.findByText('Schedule');
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-11T18:00+09:00')));

test.each([
  [{}, 'Eco from 22:30'],
  [{ mode: 'off' }, 'In Auto: Eco from 22:30'],
  [{ startsAt: '2027-01-13T13:30Z' }, 'Eco from Wed 22:30'],
  [{ startsAt: null }, 'Comfort all week'],
])('with %j, the next change reads "%s"', async (options, expectedText) => {
  await renderCard(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the now marker follows the installation's time zone", async () => {
  await renderCard();

  expect(screen.getByTestId('now-marker')).toHaveStyle({ left: `${(72.5 / 96) * 100}%` });
});
