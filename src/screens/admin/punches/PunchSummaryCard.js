import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {AppText} from '@components/display/AppText';
import {IconChip} from '@components/display/IconChip';
import {Pill} from '@components/display/Pill';
import {Row} from '@components/layout/Row';
import {PUNCH_ICONS, PUNCH_TONES} from '@constants/punches';
import {SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';

const STATE_TONES = {
  voided: 'neutral',
  rejected: 'danger',
  needsReview: 'warning',
  corrected: 'info',
  reviewed: 'success',
  accepted: 'success',
};

function getState(punch) {
  if (punch.voided) {
    return 'voided';
  }
  if (punch.rejectReason) {
    return 'rejected';
  }
  if (punch.needsReview) {
    return 'needsReview';
  }
  if (punch.correctedFromId) {
    return 'corrected';
  }
  return punch.flagged ? 'reviewed' : 'accepted';
}

export function PunchSummaryCard({punch, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatTime, formatDate} = useFormatters();
  const state = getState(punch);
  return (
    <Card>
      <Row gap={SPACING.lg}>
        <IconChip
          icon={PUNCH_ICONS[punch.type]}
          tone={
            punch.voided || punch.rejectReason
              ? 'neutral'
              : PUNCH_TONES[punch.type]
          }
          size={56}
        />
        <View style={styles.text}>
          <Row isWrapping gap={SPACING.xs} style={styles.heading}>
            <AppText variant="bodyStrong">
              {t(`punches.types.${punch.type}`)}
            </AppText>
            <Pill label={t(`punches.${state}`)} tone={STATE_TONES[state]} />
          </Row>
          <AppText variant="largeTitle" style={punch.voided && styles.voided}>
            {formatTime(punch.punchTime)}
          </AppText>
          <AppText color="secondaryText">{formatDate(punch.punchTime)}</AppText>
        </View>
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createStyleHook(() => ({
  text: {flex: 1},
  heading: {justifyContent: 'space-between'},
  voided: {textDecorationLine: 'line-through'},
}));
