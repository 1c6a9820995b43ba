export interface CalendarEvent {
  title: string;
  notes: string;
  /** A calendar date, as `YYYY-MM-DD`. */
  date: string;
  /** Without it, the event lasts all day. */
  startsAt?: Date;
}

/** The one calendar that the app keeps among the phone's calendars. */
export interface Calendar {
  /** Prompts if the system still allows it. */
  requestPermission(): Promise<boolean>;
  /** Makes `events` the only events of the calendar. */
  replaceEvents(events: CalendarEvent[]): Promise<void>;
}
