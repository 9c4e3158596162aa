import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';

import { translate } from '../../i18n';
import { FatalErrorView } from './FatalErrorView';

/** Replaces the app with a restart screen after a render error, which React itself logs. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <FatalErrorView
        icon="construct-outline"
        title={translate('common.crash.title')}
        message={translate('common.crash.message')}
        action={{ label: translate('common.crash.restart'), onPress: () => reloadAppAsync() }}
      />
    );
  }
}
