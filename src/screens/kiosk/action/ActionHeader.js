import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {IconButton} from '@components/buttons/IconButton';
import {AppText} from '@components/display/AppText';
import {Avatar} from '@components/display/Avatar';
import {Pill} from '@components/display/Pill';
import {Row} from '@components/layout/Row';
import {STATUS_TONES} from '@constants/punches';
import {SIZES, SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';
import {joinDetails} from '@utils/joinDetails';
import {useKioskLayout} from '../common/useKioskLayout';

export function ActionHeader({associate, jobName, time, onDone}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatTime} = useFormatters();
  const {isTablet, isSpacious, hasTwoPanes, gap} = useKioskLayout();
  const {displayName, status, shiftStartedAt, lastPunchTime} = associate;
  const sinceTime = status === 'break' ? lastPunchTime : shiftStartedAt;
  const doneProps = {icon: 'close', label: t('common.done'), onPress: onDone};
  return (
    <Row gap={gap}>
      {isTablet && <Avatar name={displayName} size={isSpacious ? 84 : 64} />}
      <View style={styles.greeting}>
        <AppText
          role="heading"
          variant={isSpacious ? 'display' : 'title'}
          numberOfLines={2}>
          {t('kiosk.action.greeting', {name: displayName})}
        </AppText>
        <Row isWrapping gap={SPACING.sm}>
          <Pill
            hasDot
            variant="bodyStrong"
            tone={STATUS_TONES[status]}
            label={t(`statuses.${status}`)}
          />
          {status !== 'off' && (
            <AppText
              variant={isSpacious ? 'kioskBody' : 'body'}
              color="secondaryText"
              numberOfLines={2}
              style={styles.details}>
              {joinDetails([
                t('kiosk.action.since', {time: formatTime(sinceTime)}),
                jobName,
              ])}
            </AppText>
          )}
        </Row>
      </View>
      {hasTwoPanes && (
        <AppText variant="largeTitle">{formatTime(time)}</AppText>
      )}
      {isTablet ? (
        <Button variant="secondary" size="large" {...doneProps} />
      ) : (
        <IconButton size={SIZES.kioskTarget} {...doneProps} />
      )}
    </Row>
  );
}

const useStyles = createStyleHook(() => ({
  greeting: {flex: 1, gap: 2},
  details: {flexShrink: 1},
}));
