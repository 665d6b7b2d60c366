import { useEffect, useState } from "react";

import AppRoot from "../../AppRoot";
import { createSimulator } from "./createSimulator";

// A phone draws no focus outline around a text field and no scroll bar track.
const PHONE_CSS = "input { outline: none; } * { scrollbar-width: none; }";

/** Runs the app on the simulator, which it shares with the panel and the browser tests. */
export default function PhoneApp() {
  const [simulator, setSimulator] = useState(null);

  useEffect(() => {
    createSimulator().then((createdSimulator) => {
      window.simulator = createdSimulator;
      setSimulator(createdSimulator);
    });
  }, []);

  return (
    <>
      <style>{PHONE_CSS}</style>
      {simulator && <AppRoot loadServices={simulator.loadServices} device={simulator.device} />}
    </>
  );
}
