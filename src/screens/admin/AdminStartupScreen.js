import {ActivityIndicator, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {Logo} from '@components/display/Logo';
import {ErrorState} from '@components/feedback/ErrorState';
import {SPACING} from '@constants/theme';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';
import {signOut} from '@store/sessionSlice';

/** Shown until the organization's settings, which hold its time zone, have loaded. */
export function AdminStartupScreen({query}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const dispatch = useDispatch();
  return (
    <View style={styles.container}>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={() => query.refetch()}>
          <Button
            variant="text"
            label={t('common.signOut')}
            onPress={() => dispatch(signOut())}
          />
        </ErrorState>
      ) : (
        <View style={styles.progress}>
          <Logo />
          <ActivityIndicator
            color={colors.primaryText}
            accessible
            accessibilityLabel={t('common.loading')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  progress: {alignItems: 'center', gap: SPACING.xl},
}));
