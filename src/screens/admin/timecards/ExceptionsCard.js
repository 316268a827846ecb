import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {useReviewPunch} from '@api/punches';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {AppText} from '@components/display/AppText';
import {IconChip} from '@components/display/IconChip';
import {Row} from '@components/layout/Row';
import {ROUTES} from '@constants/routes';
import {SPACING} from '@constants/theme';
import {useErrorToast} from '@hooks/useErrorToast';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';
import {getClockOutDate} from './timecardDays';

const EXCEPTION_ICONS = {
  missing_clock_out: 'clock-alert-outline',
  long_shift: 'timer-sand',
  break_until_clock_out: 'coffee-outline',
  rejected_punch: 'close-circle-outline',
  self_reported: 'account-edit-outline',
  clock_skew: 'tablet',
};

/** @param {{timecard: import('@api/timecards').TimecardDetail}} props */
export function ExceptionsCard({timecard}) {
  const {t} = useTranslation();
  if (timecard.exceptions.length === 0) {
    return null;
  }
  return (
    <Card hasRows title={t('timecards.filters.exceptions')}>
      {timecard.exceptions.map(exception => (
        <ExceptionRow
          key={`${exception.type}:${exception.punchId}`}
          exception={exception}
          timecard={timecard}
        />
      ))}
    </Card>
  );
}

function ExceptionRow({exception, timecard}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const {formatDateTime} = useFormatters();
  const reviewPunch = useReviewPunch();
  const {type, punchId, punchType, punchTime} = exception;
  const isMissing = type === 'missing_clock_out';

  const openPunch = () => navigation.navigate(ROUTES.punchDetail, {punchId});
  const addClockOut = () =>
    navigation.navigate(ROUTES.punchEditor, {
      associate: timecard.associate,
      type: 'out',
      date: getClockOutDate(timecard, exception),
    });
  const markReviewed = () =>
    reviewPunch.mutate(punchId, {
      onError: showErrorToast,
    });

  return (
    <View>
      <ListRow
        hasDivider
        leading={
          <IconChip
            icon={EXCEPTION_ICONS[type]}
            tone={isMissing ? 'danger' : 'warning'}
          />
        }
        title={t(`timecards.exceptions.${type}.title`)}
        subtitle={`${t(`punches.types.${punchType}`)} · ${formatDateTime(punchTime)}`}>
        <AppText variant="caption">
          {t(`timecards.exceptions.${type}.message`)}
        </AppText>
      </ListRow>
      <Row gap={SPACING.sm} style={styles.actions}>
        <Button
          size="small"
          variant="outline"
          label={t(`timecards.${isMissing ? 'addClockOut' : 'openPunch'}`)}
          onPress={isMissing ? addClockOut : openPunch}
          style={styles.action}
        />
        <Button
          size="small"
          variant="secondary"
          label={t(`timecards.${isMissing ? 'openPunch' : 'markReviewed'}`)}
          isLoading={reviewPunch.isPending}
          onPress={isMissing ? openPunch : markReviewed}
          style={styles.action}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  actions: {
    alignItems: 'stretch',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  action: {flex: 1, paddingHorizontal: SPACING.sm},
}));
