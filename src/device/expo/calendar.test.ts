import '@/i18n/i18n';
import { isRunningInExpoGo } from 'expo';
import { createCalendar, getCalendars } from 'expo-calendar';
import { Platform } from 'react-native';
import { expoCalendar } from './calendar';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: jest.fn(() => true),
}));
jest.mock('expo-calendar', () => ({
  ...jest.requireActual('expo-calendar'),
  createCalendar: jest.fn(),
  getCalendars: jest.fn(),
  getSourcesSync: () => [{ id: 'local-source', type: 'local' }],
  requestCalendarPermissions: async () => ({ granted: true }),
}));

const EVENT = { title: 'First toile', notes: 'Draping · Week 6', date: '2027-12-31' };

let calendars;

function addCalendar(details) {
  const events = [];
  const calendar = {
    ...details,
    id: `calendar-${calendars.length}`,
    events,
    createEvent: async (event) => events.push(event),
    delete: async () => calendars.splice(calendars.indexOf(calendar), 1),
  };
  calendars.push(calendar);
  return calendar;
}

beforeEach(() => {
  calendars = [];
  createCalendar.mockImplementation(async (details) => addCalendar(details));
  getCalendars.mockImplementation(async () => [...calendars]);
  addCalendar({ title: 'Croquis milestones', source: { id: 'google-source', name: 'Gmail' } });
});

describe.each([
  ['ios', { startDate: new Date(2027, 11, 31), endDate: new Date(2027, 11, 31) }],
  [
    'android',
    {
      startDate: new Date('2027-12-31T00:00Z'),
      endDate: new Date('2028-01-01T00:00Z'),
      timeZone: 'UTC',
    },
  ],
])('on %s', (platform, expectedDates) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  it('writes an all-day event', async () => {
    await expoCalendar.replaceEvents([EVENT]);

    expect(calendars[1].events).toMatchObject([{ allDay: true, ...expectedDates }]);
  });

  it('rewrites its own calendar, and keeps the user’s with the same title', async () => {
    await expoCalendar.replaceEvents([EVENT]);

    await expoCalendar.replaceEvents([{ ...EVENT, title: 'Second toile' }]);

    expect(calendars).toMatchObject([
      { source: { name: 'Gmail' } },
      { events: [{ title: 'Second toile' }] },
    ]);
  });
});

it.each([
  ['iCloud', 'account-source'],
  ['Exchange', 'local-source'],
])('with an %s account on iOS creates the calendar in %s', async (name, expectedSourceId) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  addCalendar({ source: { id: 'account-source', name } });

  await expoCalendar.replaceEvents([]);

  expect(calendars.at(-1).sourceId).toBe(expectedSourceId);
});

it.each([
  [false, true],
  [true, false],
])('with isRunningInExpoGo %s resolves the permission to %s', async (isExpoGo, expectedResult) => {
  isRunningInExpoGo.mockReturnValue(isExpoGo);

  expect(await expoCalendar.requestPermission()).toBe(expectedResult);
});
