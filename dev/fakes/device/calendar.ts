import type { AllDayEvent, Calendar } from '@/device/calendar';

export interface FakeCalendar extends Calendar {
  events: AllDayEvent[];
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
