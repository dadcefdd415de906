import { Component } from "react";

import { ServicesContext } from "../context/ServicesContext";
import RecoveryScreen from "./screens/RecoveryScreen";

/** Catches render errors. It is a child of SessionProvider, so the store and sync keep running. */
export default class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.reportError(error);
    this.context.system.hideSplashScreen();
  }

  render() {
    if (this.state.hasError) {
      return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
