import {Component} from 'react';
import {CrashNotice} from './CrashNotice';

export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  restartApp = () => this.setState({hasError: false});

  render() {
    return this.state.hasError ? (
      <CrashNotice onRestart={this.restartApp} />
    ) : (
      this.props.children
    );
  }
}
