import { millisecondsInHour } from 'date-fns/constants';
import { createPhone } from '../../tests/phone';
import { startClockRefresh } from './clock-refresh';

test('refreshes at the start and at each local midnight, also across a DST change', () => {
  const startTime = new Date(2027, 2, 13, 18);
  jest.useFakeTimers({ now: startTime });
  const refreshTimes = [];
  startClockRefresh(createPhone().services, () => refreshTimes.push(new Date()));

  jest.advanceTimersByTime(36 * millisecondsInHour);

  expect(refreshTimes).toEqual([startTime, new Date(2027, 2, 14), new Date(2027, 2, 15)]);
});
