import DeviceOutputs from "./DeviceOutputs";
import PhoneSettings from "./PhoneSettings";

const CLOCK_STEPS = [
  { label: "+5 minutes", minutes: 5 },
  { label: "+60 minutes", minutes: 60 },
  { label: "+8 hours", minutes: 8 * 60 },
  { label: "+1 day", minutes: 24 * 60 },
  { label: "+1 week", minutes: 7 * 24 * 60 },
];

export default function SimulatorPanel({ simulator }) {
  const { device, services } = simulator;
  const offices = services?.listOffices() ?? [];
  const time = new Date(device.clock.getNowMs()).toLocaleString("en-GB", {
    dateStyle: "full",
    timeStyle: "short",
  });

  return (
    <aside aria-label="Simulator">
      <section>
        <h2>Clock</h2>
        <p>{time}. It moves only when you move it.</p>
        {CLOCK_STEPS.map(({ label, minutes }) => (
          <button key={label} onClick={() => device.clock.advanceMinutes(minutes)}>
            {label}
          </button>
        ))}
      </section>
      <section>
        <h2>Location</h2>
        {offices.length === 0 && <p>Add an office in the app to arrive at it.</p>}
        {offices.map((office) => (
          <div key={office.id}>
            <button onClick={() => simulator.arriveAt(office)}>{`Arrive at ${office.name}`}</button>
            <button onClick={simulator.leaveOffices}>{`Leave ${office.name}`}</button>
          </div>
        ))}
      </section>
      <section>
        <h2>Data</h2>
        <button disabled={!services} onClick={simulator.loadSampleData}>
          Load sample data
        </button>
        <button onClick={simulator.reset}>Reset</button>
      </section>
      <PhoneSettings simulator={simulator} />
      <DeviceOutputs simulator={simulator} />
    </aside>
  );
}
