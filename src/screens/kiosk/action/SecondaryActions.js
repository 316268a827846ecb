import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {PUNCH_ICONS} from '@constants/punches';
import {KIOSK_SCREENS} from '@constants/routes';
import {SIZES, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {useKioskLayout} from '../common/useKioskLayout';

const SELF_SERVICE_ICONS = {
  [KIOSK_SCREENS.schedule]: 'calendar-month-outline',
  [KIOSK_SCREENS.hours]: 'timer-outline',
  [KIOSK_SCREENS.qrCode]: 'qrcode',
};

/** The punches that the status does not allow, and the self-service screens. */
export function SecondaryActions({disabledTypes, hasQrCode, onOpenScreen}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isTablet, isSpacious, hasTwoPanes, gap} = useKioskLayout();
  const buttonProps = {
    variant: 'secondary',
    size: isSpacious ? 'large' : 'small',
    style: [
      styles.button,
      isSpacious && styles.spaciousButton,
      !hasTwoPanes && styles.verticalButton,
    ],
  };
  const disabledButtons = disabledTypes.map(type => (
    <Button
      key={type}
      disabled
      label={t(`punchTypes.${type}`)}
      {...buttonProps}
      {...(isTablet
        ? {icon: PUNCH_ICONS[type]}
        : {style: styles.compactButton})}
    />
  ));
  const selfServiceButtons = Object.entries(SELF_SERVICE_ICONS)
    .filter(([screen]) => screen !== KIOSK_SCREENS.qrCode || hasQrCode)
    .map(([screen, icon]) => (
      <Button
        key={screen}
        icon={icon}
        label={t(`kiosk.${screen}.title`)}
        onPress={() => onOpenScreen(screen)}
        {...buttonProps}
      />
    ));

  function getButtonRows() {
    if (!isTablet) {
      // The last row may need scrolling, so it holds nothing that can be pressed.
      return [selfServiceButtons, disabledButtons];
    }
    return hasTwoPanes && disabledTypes.length <= 2
      ? [[...disabledButtons, ...selfServiceButtons]]
      : [disabledButtons, selfServiceButtons];
  }

  return getButtonRows().map((buttons, index) => (
    <View key={index} style={[styles.row, {gap}]}>
      {buttons}
    </View>
  ));
}

const useStyles = createStyleHook(() => ({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  button: {
    flex: 1,
    minHeight: SIZES.kioskTarget,
    paddingHorizontal: SPACING.sm,
  },
  spaciousButton: {minHeight: 76},
  verticalButton: {
    flexDirection: 'column',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  compactButton: {flexGrow: 1, flexBasis: 150, paddingHorizontal: SPACING.xs},
}));
