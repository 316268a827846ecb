import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/cards/ListRow';
import {AppText} from '@components/display/AppText';
import {Avatar} from '@components/display/Avatar';
import {Pill} from '@components/display/Pill';
import {Row} from '@components/layout/Row';
import {SPACING} from '@constants/theme';
import {useLayout} from '@hooks/useLayout';
import {createStyleHook} from '@providers/ThemeProvider';
import {formatHoursMinutes} from '@utils/durations';
import {joinDetails} from '@utils/joinDetails';
import {PAY_COLORS} from './PayTotals';

const MIN_TABLE_WIDTH = 1100;
const PAY_NAMES = ['regularSeconds', 'overtimeSeconds', 'doubleTimeSeconds'];
const APPROVAL_TONES = {approved: 'success', changed: 'warning'};

/** @param {{timecard: import('@api/timecards').Timecard}} props */
export function TimecardRow({timecard, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isTable = useLayout().width >= MIN_TABLE_WIDTH;
  const {displayName, active} = timecard.associate;
  const breakdown = joinDetails(
    PAY_NAMES.filter(name => timecard[name] > 0).map(
      name =>
        `${t(`timecards.hours.${name}`)}\u00a0${formatHoursMinutes(timecard[name])}`,
    ),
  );

  return (
    <ListRow
      leading={<Avatar name={displayName} tone={active ? 'info' : 'neutral'} />}
      title={displayName}
      trailing={
        isTable ? (
          <HourColumns timecard={timecard} />
        ) : (
          <AppText variant="heading">
            {formatHoursMinutes(timecard.workedSeconds)}
          </AppText>
        )
      }
      hasChevron={isTable}
      onPress={onPress}>
      {!isTable && breakdown !== '' && (
        <AppText variant="caption" color="secondaryText">
          {breakdown}
        </AppText>
      )}
      <Row isWrapping gap={SPACING.xs} style={styles.pills}>
        <StatusPills timecard={timecard} />
      </Row>
    </ListRow>
  );
}

function StatusPills({timecard}) {
  const {t} = useTranslation();
  const {approvalStatus, exceptions, hasShiftInProgress, associate} = timecard;
  const context = useLayout().isWide ? undefined : 'short';
  const count = exceptions.length;
  const needsStatus =
    approvalStatus !== 'unapproved' || (count === 0 && !hasShiftInProgress);
  return (
    <>
      {needsStatus && (
        <Pill
          label={t(`timecards.statuses.${approvalStatus}`, {context})}
          tone={APPROVAL_TONES[approvalStatus]}
        />
      )}
      {count > 0 && (
        <Pill label={t('timecards.exceptionCount', {count})} tone="danger" />
      )}
      {hasShiftInProgress && (
        <Pill label={t('timecards.shiftInProgress')} tone="info" />
      )}
      {!associate.active && <Pill label={t('statuses.inactive')} />}
    </>
  );
}

function HourColumns({timecard}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return [...PAY_NAMES, 'workedSeconds'].map(name => (
    <View key={name} style={styles.column}>
      <AppText variant="caption" color="secondaryText" numberOfLines={1}>
        {t(`timecards.hours.${name}`)}
      </AppText>
      <AppText
        variant={name === 'workedSeconds' ? 'button' : 'body'}
        color={timecard[name] > 0 ? PAY_COLORS[name] : 'secondaryText'}>
        {timecard[name] > 0 ? formatHoursMinutes(timecard[name]) : '–'}
      </AppText>
    </View>
  ));
}

const useStyles = createStyleHook(() => ({
  pills: {marginTop: SPACING.xs},
  column: {minWidth: 88, paddingLeft: SPACING.sm, alignItems: 'flex-end'},
}));
