import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/display/AppText';
import {Circle} from '@components/display/Circle';
import {Icon} from '@components/display/Icon';
import {Logo} from '@components/display/Logo';
import {Row} from '@components/layout/Row';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

const BENEFIT_ICONS = {
  identification: 'card-account-details-outline',
  offline: 'cloud-check-outline',
  payroll: 'file-table-outline',
};

export function BrandPanel() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Logo color="panelText" />
      <View style={styles.content}>
        <AppText variant="display" color="panelText">
          {t('setup.tagline')}
        </AppText>
        {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
          <Row key={name} gap={SPACING.lg}>
            <Circle size={44} color="panelMuted">
              <Icon name={icon} color="panelAccent" />
            </Circle>
            <AppText
              variant="kioskBody"
              color="panelSecondaryText"
              style={styles.benefit}>
              {t(`setup.benefits.${name}`)}
            </AppText>
          </Row>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  panel: {
    width: '45%',
    padding: SPACING.xxxl,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.panel,
  },
  benefit: {flex: 1},
  content: {flex: 1, justifyContent: 'center', gap: SPACING.xl},
}));
