import { Component } from 'react';

/** After a render error, shows `renderFallback(error, retryRender)`. React logs the error. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    const { children, renderFallback } = this.props;
    return error ? renderFallback(error, () => this.setState({ error: null })) : children;
  }
}
