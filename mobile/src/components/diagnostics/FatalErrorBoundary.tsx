import { Component, type ReactNode } from "react";

/**
 * Passes a render error above CrashScreen's boundary to the global handler, which reports it. React
 * would end the process without calling that handler.
 */
export class FatalErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    ErrorUtils.getGlobalHandler()(error, true);
  }

  override render(): ReactNode {
    return this.state.hasError ? null : this.props.children;
  }
}
