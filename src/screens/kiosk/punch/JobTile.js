import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Touchable} from '@components/buttons/Touchable';
import {AppText} from '@components/display/AppText';
import {Icon} from '@components/display/Icon';
import {Pill} from '@components/display/Pill';
import {RADII, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

export function JobTile({job, isCurrent, isSelected, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={job.name}
      aria-checked={isSelected}
      disabled={isCurrent}
      onPress={onPress}
      style={[
        styles.tile,
        isCurrent && styles.current,
        isSelected && styles.selected,
      ]}>
      <View style={styles.text}>
        <AppText
          variant="kioskLabel"
          color={isSelected ? 'onPrimary' : 'text'}
          numberOfLines={2}>
          {job.name}
        </AppText>
        <AppText
          color={isSelected ? 'onPrimary' : 'secondaryText'}
          numberOfLines={1}>
          {job.code}
        </AppText>
      </View>
      {isCurrent && <Pill tone="success" label={t('kiosk.transfer.current')} />}
      {isSelected && <Icon name="check-circle" size={28} color="onPrimary" />}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  tile: {
    flexGrow: 1,
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  current: {backgroundColor: colors.mutedSurface},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  text: {flex: 1},
}));
