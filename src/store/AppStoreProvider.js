import { createContext, useEffect, useState } from "react";

import { createAppStore } from "./createAppStore";

export const AppStoreContext = createContext(null);

export default function AppStoreProvider({ services, device, children }) {
  const [store] = useState(() => createAppStore({ services, device }));
  useEffect(() => store.getState().startUpdates(), [store]);
  return <AppStoreContext value={store}>{children}</AppStoreContext>;
}
