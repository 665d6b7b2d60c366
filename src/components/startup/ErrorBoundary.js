import { Component } from "react";

import FailureView from "./FailureView";

/** Trying again mounts the children afresh. It never touches the data. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureView
        icon="bandage"
        title="Something went wrong"
        message="Tallyday couldn’t show this screen. Your days and visits haven’t been touched."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
