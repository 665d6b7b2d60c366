import { useEffect, useState } from "react";

import AppRoot from "../../AppRoot";
import { createSimulator } from "./createSimulator";
import "./phone.css";

/** Runs the app on the simulator, which it shares with the panel and the browser tests. */
export default function PhoneApp() {
  const [simulator, setSimulator] = useState(null);

  useEffect(() => {
    createSimulator().then((createdSimulator) => {
      window.simulator = createdSimulator;
      setSimulator(createdSimulator);
    });
  }, []);

  return simulator && <AppRoot loadServices={simulator.loadServices} device={simulator.device} />;
}
