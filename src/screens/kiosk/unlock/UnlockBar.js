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
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  return (
    <Row style={[styles.bar, {paddingBottom}]}>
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
        style={!isWide && styles.fill}
      />
      <Button
        size="small"
        label={t('kiosk.unlock.lock')}
        onPress={onLock}
        style={!isWide && styles.fill}
      />
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.panel,
  },
  fill: {flex: 1},
}));
