import AsyncStorage from '@react-native-async-storage/async-storage';
import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { isRunningInExpoGo } from 'expo';
import {
  Availability,
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  getCalendars,
  getSourcesSync,
  requestCalendarPermissions,
  SourceType,
  type ExpoCalendar,
} from 'expo-calendar';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { LIGHT_COLORS } from '@/theme/colors';
import type { Calendar } from '../calendar';

const CALENDAR_ID_KEY = 'device/calendar-id';
const ANDROID_SOURCE = { name: 'Croquis', type: SourceType.LOCAL, isLocalAccount: true };

/** The default source may be a Google or Exchange account, in which iOS cannot create a calendar. */
function findIosSourceId(calendars: ExpoCalendar[]): string | undefined {
  const iCloudSource = calendars.find(({ source }) => source?.name === 'iCloud')?.source;
  return (iCloudSource ?? getSourcesSync().find(({ type }) => type === SourceType.LOCAL))?.id;
}

/** iOS takes the first and last local day. Android takes UTC midnights, with an exclusive end. */
function getAllDayDates(date: string): { startDate: Date; endDate: Date; timeZone?: string } {
  if (Platform.OS === 'ios') return { startDate: parseISO(date), endDate: parseISO(date) };
  const startDate = new Date(`${date}T00:00:00Z`);
  return { startDate, endDate: addHours(startDate, 24), timeZone: 'UTC' };
}

/** Never matches by title, which one of the user's own calendars may have too. */
async function recreateCalendar(): Promise<ExpoCalendar> {
  // Without a type, iOS also requires access to reminders.
  const calendars = await getCalendars(EntityTypes.EVENT);
  const storedId = await AsyncStorage.getItem(CALENDAR_ID_KEY);
  // Android reuses the id of a deleted calendar.
  const previousCalendar = calendars.find(({ id, source }) =>
    Platform.OS === 'ios' ? id === storedId : source?.name === ANDROID_SOURCE.name,
  );
  const location =
    Platform.OS === 'ios' ? { sourceId: findIosSourceId(calendars) } : { source: ANDROID_SOURCE };
  await previousCalendar?.delete();

  const calendar = await createCalendar({
    ...location,
    title: t('schedule.calendarName'),
    color: LIGHT_COLORS.primary,
    entityType: EntityTypes.EVENT,
    name: ANDROID_SOURCE.name,
    ownerAccount: ANDROID_SOURCE.name,
    accessLevel: CalendarAccessLevel.OWNER,
  });
  await AsyncStorage.setItem(CALENDAR_ID_KEY, calendar.id);
  return calendar;
}

export const expoCalendar: Calendar = {
  // In Expo Go every function of the library throws.
  requestPermission: async () =>
    !isRunningInExpoGo() && (await requestCalendarPermissions()).granted,
  async replaceEvents(events) {
    const calendar = await recreateCalendar();
    for (const { title, notes, date, startsAt } of events) {
      await calendar.createEvent({
        title,
        notes,
        allDay: !startsAt,
        availability: Availability.FREE,
        ...(startsAt ? { startDate: startsAt, endDate: startsAt } : getAllDayDates(date)),
      });
    }
  },
};
