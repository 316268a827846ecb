import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Touchable} from '@components/buttons/Touchable';
import {AppText} from '@components/display/AppText';
import {Icon} from '@components/display/Icon';
import {Row} from '@components/layout/Row';
import {SIZES, SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';
import {isOvernight} from './calendar';

/** Shortens "8:00 AM – 4:30 PM" to "8a–4:30p"; 24-hour times lose only the spaces. */
function abbreviateTimes(text) {
  return text
    .replace(/(?::00)?\s([AP])M/g, '$1')
    .replace(/\s/g, '')
    .toLowerCase();
}

/** One associate's shifts on one date. An empty cell adds a shift. */
export function WeekGridCell({associate, date, isToday, shifts, onOpenEditor}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDate, formatShiftTimes} = useFormatters();
  const labelValues = {name: associate.displayName, date: formatDate(date)};

  function renderShift(shift) {
    const times = formatShiftTimes(shift);
    const isNight = isOvernight(shift);
    const color = isNight ? 'panelText' : 'info';
    const caption = shift.job?.name ?? (isNight && t('schedules.overnight'));
    const labelParts = [
      t('schedules.shiftLabel', {...labelValues, times}),
      shift.job?.name,
      isNight && t('schedules.overnight'),
    ];
    return (
      <Touchable
        key={shift.id}
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onOpenEditor(shift)}
        style={[styles.block, styles.shift, isNight && styles.overnight]}>
        <AppText variant="label" color={color} isCentered style={styles.text}>
          {abbreviateTimes(times)}
        </AppText>
        {Boolean(caption) && (
          <Row gap={2} style={styles.caption}>
            {isNight && <Icon name="weather-night" size={13} color={color} />}
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              style={styles.text}>
              {caption}
            </AppText>
          </Row>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.cell}>
      {shifts.map(renderShift)}
      {shifts.length === 0 && associate.active && (
        <Touchable
          aria-label={t('schedules.addLabel', labelValues)}
          onPress={() => onOpenEditor()}
          style={[styles.block, styles.empty, isToday && styles.today]}>
          <Icon
            name="plus"
            size={18}
            color={isToday ? 'primaryText' : 'disabledText'}
          />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  cell: {flex: 1, gap: SPACING.xs, padding: 2},
  block: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
    borderWidth: 1,
  },
  empty: {borderStyle: 'dashed', borderColor: colors.border},
  today: {borderColor: colors.primaryText},
  shift: {borderColor: colors.infoTint, backgroundColor: colors.infoTint},
  overnight: {
    borderColor: colors.controlBorder,
    backgroundColor: colors.panelMuted,
  },
  caption: {maxWidth: '100%'},
  text: {flexShrink: 1, fontSize: 12, lineHeight: 18},
}));
