import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '@components/buttons/Button';
import {AppText} from '@components/display/AppText';
import {Icon} from '@components/display/Icon';
import {Row} from '@components/layout/Row';
import {SPACING} from '@constants/theme';
import {useLayout} from '@hooks/useLayout';
import {createStyleHook} from '@providers/ThemeProvider';

export function UnlockBar({onOpenStatus, onLock}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isWide} = useLayout();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingBottom: insets.bottom + SPACING.sm,
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.lg,
  };
  return (
    <Row style={[styles.bar, padding]}>
      {isWide && (
        <>
          <Icon name="lock-open-variant-outline" color="panelWarning" />
          <AppText color="panelText" style={styles.fill}>
            {t('kiosk.unlock.status')}
          </AppText>
        </>
      )}
      <Button
        size="small"
        variant="secondary"
        label={t('kiosk.status.title')}
        onPress={onOpenStatus}
        style={!isWide && styles.narrowButton}
      />
      <Button
        size="small"
        label={t('kiosk.unlock.lock')}
        onPress={onLock}
        style={!isWide && styles.narrowButton}
      />
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.panel,
  },
  fill: {flex: 1},
  narrowButton: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.xs,
  },
}));
