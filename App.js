import AppShell from "./src/components/startup/AppShell";
import ErrorBoundary from "./src/components/startup/ErrorBoundary";
import RootView from "./src/navigation/RootView";
import AppStoreProvider from "./src/store/AppStoreProvider";

export default function App({ services, device }) {
  return (
    <AppShell>
      <ErrorBoundary>
        <AppStoreProvider services={services} device={device}>
          <RootView />
        </AppStoreProvider>
      </ErrorBoundary>
    </AppShell>
  );
}
