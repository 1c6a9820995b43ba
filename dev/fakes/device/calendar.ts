import type { CalendarEvent, Calendar } from '@/device/calendar';

export interface FakeCalendar extends Calendar {
  events: CalendarEvent[];
  isPermissionGranted: boolean;
}

export function createFakeCalendar(): FakeCalendar {
  const calendar: FakeCalendar = {
    events: [],
    isPermissionGranted: true,
    requestPermission: async () => calendar.isPermissionGranted,
    async replaceEvents(events) {
      calendar.events = events;
    },
  };
  return calendar;
}
