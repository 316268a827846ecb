import {Component} from 'react';
import {ThemeModeProvider} from '@providers/ThemeProvider';
import {CrashNotice} from './CrashNotice';

export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  restartApp = () => this.setState({hasError: false});

  render() {
    return this.state.hasError ? (
      // The store, which holds the preferred theme, is inside this boundary.
      <ThemeModeProvider themeMode="system">
        <CrashNotice onRestart={this.restartApp} />
      </ThemeModeProvider>
    ) : (
      this.props.children
    );
  }
}
