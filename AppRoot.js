import { useState } from "react";

import App from "./App";
import AppShell from "./src/components/startup/AppShell";
import DatabaseFailureScreen from "./src/screens/DatabaseFailureScreen";

function tryLoadServices(loadServices) {
  try {
    return { services: loadServices() };
  } catch (error) {
    console.warn("Opening the database failed", error);
    return { error };
  }
}

/** Shows the app, or why its database cannot be opened. */
export default function AppRoot({ loadServices, device }) {
  const [{ services, error }, setResult] = useState(() => tryLoadServices(loadServices));
  if (services) return <App services={services} device={device} />;
  return (
    <AppShell>
      <DatabaseFailureScreen
        error={error}
        onRetry={() => setResult(tryLoadServices(loadServices))}
      />
    </AppShell>
  );
}
