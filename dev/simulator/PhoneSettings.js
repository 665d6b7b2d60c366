const PERMISSION_LABELS = {
  foreground: "Location",
  background: "Location: Always",
  notifications: "Notifications",
  calendar: "Calendar",
};

const SWITCH_LABELS = {
  areLocationServicesEnabled: "Location services",
  isLocationPrecise: "Precise location",
  isOnline: "Online",
  uses24HourClock: "24-hour clock",
};

export default function PhoneSettings({ simulator }) {
  const { state } = simulator.device;
  const assignField = (target, name, value) =>
    simulator.changeOutsideApp(() => Object.assign(target, { [name]: value }));
  return (
    <section>
      <h2>Phone settings</h2>
      {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
        <label key={name}>
          {label}
          <select
            value={state.permissions[name]}
            onChange={(event) => assignField(state.permissions, name, event.target.value)}
          >
            <option value="undetermined">Allow when asked</option>
            <option value="granted">Allowed</option>
            <option value="denied">Denied</option>
          </select>
        </label>
      ))}
      {Object.entries(SWITCH_LABELS).map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={state[name]}
            onChange={(event) => assignField(state, name, event.target.checked)}
          />
        </label>
      ))}
    </section>
  );
}
