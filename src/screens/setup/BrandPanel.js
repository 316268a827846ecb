import {StatusBar, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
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

/** Beside the form in landscape, and above it otherwise. A phone's is shorter. */
export function BrandPanel({isTablet, isLandscape}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const gutter = isTablet ? SPACING.xxxl : SPACING.xl;
  const padding = {
    padding: gutter,
    paddingTop: insets.top + gutter,
    paddingLeft: insets.left + gutter,
  };
  const benefits = Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
    <Row key={name} gap={SPACING.lg} style={!isLandscape && styles.fill}>
      <Circle size={44} color="panelMuted">
        <Icon name={icon} color="panelAccent" />
      </Circle>
      <AppText
        variant={isLandscape ? 'kioskBody' : 'body'}
        color="panelSecondaryText"
        style={styles.fill}>
        {t(`setup.benefits.${name}`)}
      </AppText>
    </Row>
  ));
  return (
    <View
      style={[
        styles.panel,
        isLandscape ? styles.sidePanel : styles.topPanel,
        padding,
      ]}>
      {!isLandscape && <StatusBar barStyle="light-content" />}
      <Logo color="panelText" />
      {(isTablet || isLandscape) && (
        <View style={[styles.content, isLandscape && styles.fill]}>
          <AppText
            variant={isTablet ? 'display' : 'largeTitle'}
            color="panelText">
            {t('setup.tagline')}
          </AppText>
          {isTablet && (isLandscape ? benefits : <Row>{benefits}</Row>)}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  panel: {
    gap: SPACING.xl,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  sidePanel: {width: '45%', borderRightWidth: 1},
  topPanel: {borderBottomWidth: 1},
  fill: {flex: 1},
  content: {justifyContent: 'center', gap: SPACING.xl},
}));
