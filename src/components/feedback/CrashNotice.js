import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {useTimeout} from '@hooks/useTimeout';
import {createStyleHook} from '@providers/ThemeProvider';
import {EmptyState} from './EmptyState';

// An unattended tablet must recover without a tap.
const RESTART_DELAY_MS = 15_000;

export function CrashNotice({onRestart}) {
  const {t} = useTranslation();
  const styles = useStyles();

  useTimeout(RESTART_DELAY_MS, onRestart);

  return (
    <View style={styles.container}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}>
        <Button label={t('common.crash.restart')} onPress={onRestart} />
      </EmptyState>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {flex: 1, backgroundColor: colors.background},
}));
