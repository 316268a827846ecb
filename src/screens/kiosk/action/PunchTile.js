import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Touchable} from '@components/buttons/Touchable';
import {AppText} from '@components/display/AppText';
import {Circle} from '@components/display/Circle';
import {Icon} from '@components/display/Icon';
import {PUNCH_ICONS, PUNCH_TONES} from '@constants/punches';
import {RADII, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {useKioskLayout} from '../common/useKioskLayout';

export function PunchTile({type, hint, isFilled, isSingle, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isTablet, isSpacious, isShort, hasTwoPanes} = useKioskLayout();
  const tone = PUNCH_TONES[type];
  const label = t(`punchTypes.${type}`);
  const chipSize = (isSpacious ? 68 : 52) * (isSingle && !isShort ? 1.5 : 1);
  const [largeVariant, smallVariant] = isTablet
    ? ['display', 'largeTitle']
    : ['largeTitle', 'title'];
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={[
        styles.tile,
        isSpacious && styles.spaciousTile,
        hasTwoPanes ? styles.upright : styles.horizontal,
        isFilled && styles.filled,
        isSingle && styles.single,
        isSingle && isShort && styles.horizontal,
      ]}>
      <Circle size={chipSize} color={isFilled ? 'lightOverlay' : `${tone}Tint`}>
        <Icon
          name={PUNCH_ICONS[type]}
          size={chipSize * 0.56}
          color={isFilled ? 'onPrimary' : tone}
        />
      </Circle>
      <View style={!hasTwoPanes && !isSingle && styles.text}>
        <AppText
          variant={isFilled ? largeVariant : smallVariant}
          color={isFilled ? 'onPrimary' : 'text'}
          isCentered={isSingle}
          style={isSingle && isSpacious && styles.singleLabel}>
          {label}
        </AppText>
        <AppText
          variant={isTablet ? 'kioskBody' : 'body'}
          color={isFilled ? 'onPrimary' : 'secondaryText'}
          isCentered={isSingle}>
          {hint}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  tile: {
    flexGrow: 1,
    gap: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  spaciousTile: {gap: SPACING.xl, padding: 28},
  upright: {flexBasis: 0, justifyContent: 'space-between'},
  horizontal: {flexDirection: 'row', alignItems: 'center'},
  filled: {
    flexGrow: 1.3,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  single: {
    flexDirection: 'column',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  singleLabel: {fontSize: 48, lineHeight: 68},
  text: {flex: 1},
}));
