import FailureView from "../components/startup/FailureView";

export default function DatabaseFailureScreen({ error, onRetry }) {
  if (error.name === "UnsupportedSchemaError") {
    return (
      <FailureView
        icon="arrow-up-circle"
        title="Update Tallyday"
        message="Your data was saved by a newer version of the app. It hasn’t been touched, and will open once you update."
      />
    );
  }
  return (
    <FailureView
      icon="server"
      title="Your data can’t be opened"
      message="It hasn’t been touched. Check that your phone has free storage, or restart it, then try again."
      onRetry={onRetry}
    />
  );
}
