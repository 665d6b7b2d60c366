import { useEffect, useRef, useState } from "react";

import SimulatorPanel from "./SimulatorPanel";
import "./workbench.css";

const POLL_INTERVAL_MS = 250;

/** The app at phone size beside the simulator panel. */
export default function Workbench() {
  const frame = useRef(null);
  const [{ simulator }, setPollResult] = useState({ simulator: null });

  // The fake device's state is plain data that announces no changes, so the panel polls it.
  useEffect(() => {
    const poll = () => setPollResult({ simulator: frame.current.contentWindow.simulator });
    const timer = setInterval(poll, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <main className="workbench">
      <iframe ref={frame} title="Tallyday" src={window.location.href} />
      {simulator && <SimulatorPanel simulator={simulator} />}
    </main>
  );
}
