import { assertPermission, requestPermission } from "./permissions";

export function createFakeCalendar(state) {
  function removeEvent(eventId) {
    state.events = state.events.filter(({ id }) => id !== eventId);
  }

  return {
    getPermission: async () => state.permissions.calendar,
    requestPermission: async () => requestPermission(state, "calendar"),

    async listWritableCalendars() {
      assertPermission(state, "calendar");
      return state.calendars;
    },
    async listEvents({ calendarIds, startMs, endMs }) {
      assertPermission(state, "calendar");
      // Android lists only the events that lie wholly inside the range.
      return state.events
        .filter((event) => event.startMs >= startMs && event.endMs <= endMs)
        .filter((event) => calendarIds.includes(event.calendarId))
        .map(({ id, calendarId, notes }) => ({ id, calendarId, notes }));
    },
    async createEvent(calendarId, details) {
      assertPermission(state, "calendar");
      if (!state.calendars.some(({ id }) => id === calendarId)) {
        throw new Error(`Calendar ${calendarId} not found`);
      }
      state.lastEventNumber += 1;
      const id = `event-${state.lastEventNumber}`;
      state.events.push({ id, calendarId, ...details });
      return id;
    },
    async updateEvent(eventId, details) {
      assertPermission(state, "calendar");
      const event = state.events.find(({ id }) => id === eventId);
      if (event) Object.assign(event, details);
      return event !== undefined;
    },
    async deleteEvent(eventId) {
      assertPermission(state, "calendar");
      removeEvent(eventId);
    },

    // What the user can do in the calendar app.
    removeEvent,
    removeCalendar(calendarId) {
      state.calendars = state.calendars.filter(({ id }) => id !== calendarId);
      state.events = state.events.filter((event) => event.calendarId !== calendarId);
    },
  };
}
