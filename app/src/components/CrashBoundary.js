import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queryClient } from '@api/queries';
import { reportCrash } from '@device/crash-reports';
import { hideSplash } from '@device/splash';
import { isOnline } from '@store/connection';
import { Button, Empty } from './ui';

function Crashed({ onRestart }) {
  const { t } = useTranslation();
  return (
    <View role="alert" style={styles.centred}>
      <Empty
        icon="alert-circle-outline"
        title={t('crash.title')}
        hint={t('crash.hint')}
        action={<Button icon="refresh" title={t('crash.restart')} onPress={onRestart} />}
      />
    </View>
  );
}

/** Reports a screen that cannot be drawn, and offers to start the screens afresh. Drafts and the outbox live outside it. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error) {
    hideSplash();
    reportCrash(error);
  }

  restart = () => {
    // A cached answer may be the cause. Offline, it is also all there is.
    if (isOnline()) queryClient.clear();
    this.setState({ crashed: false });
  };

  render() {
    return this.state.crashed ? <Crashed onRestart={this.restart} /> : this.props.children;
  }
}

const styles = StyleSheet.create({ centred: { flex: 1, justifyContent: 'center' } });
