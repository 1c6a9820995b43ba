import type { Calendar } from '@/device/calendar';

/** A browser has no calendar, so the preview behaves like a phone on which access is denied. */
export const browserCalendar: Calendar = {
  requestPermission: async () => false,
  replaceEvents: () => Promise.reject(new Error('the calendar permission is denied')),
};
