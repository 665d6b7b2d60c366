const formatTime = (epochMs) =>
  new Date(epochMs).toLocaleString("en-GB", { dateStyle: "short", timeStyle: "short" });

function renderNotifications(status, notifications) {
  return notifications.map(({ id, title, body, timeMs }) => (
    <li key={`${id} ${timeMs}`}>
      <small>{`${status} ${formatTime(timeMs)}`}</small>
      <strong>{title}</strong> {body}
    </li>
  ));
}

/** What the app has handed to the phone. */
export default function DeviceOutputs({ simulator }) {
  const { state, notifications, widgets } = simulator.device;
  const widgetState = widgets.getVisibleState();
  return (
    <>
      <section>
        <h2>Notifications</h2>
        {state.notifications.length === 0 && <p>None.</p>}
        <ul>
          {renderNotifications("Pending for", notifications.listPending())}
          {renderNotifications("Delivered", notifications.listDelivered().reverse())}
        </ul>
      </section>
      <section>
        <h2>Calendars</h2>
        {state.calendars.map((calendar) => (
          <div key={calendar.id}>
            <button
              onClick={() =>
                simulator.changeOutsideApp((device) => device.calendar.removeCalendar(calendar.id))
              }
            >
              {`Delete calendar “${calendar.title}”`}
            </button>
            <ul>
              {state.events
                .filter((event) => event.calendarId === calendar.id)
                .map((event) => (
                  <li key={event.id}>
                    <small>{`${formatTime(event.startMs)} to ${formatTime(event.endMs)}`}</small>
                    <strong>{event.title}</strong>{" "}
                    <button
                      onClick={() =>
                        simulator.changeOutsideApp((device) =>
                          device.calendar.removeEvent(event.id),
                        )
                      }
                    >
                      Delete event
                    </button>
                  </li>
                ))}
            </ul>
          </div>
        ))}
      </section>
      <section>
        <h2>Widget state</h2>
        <pre>{widgetState ? JSON.stringify(widgetState, null, 2) : "No data"}</pre>
      </section>
    </>
  );
}
