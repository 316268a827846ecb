import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Row} from '@components/layout/Row';
import {SPACING} from '@constants/theme';
import {useKiosk} from '@providers/KioskProvider';
import {KioskBanner} from '../common/KioskBanner';
import {RowButton} from '../common/RowButton';
import {useMissedPunchLayout} from './useMissedPunchLayout';

/** The submit button, and the alternatives to reporting a forgotten clock-out. */
export function MissedPunchActions({
  isClockOutForgotten,
  errorMessage,
  onSubmit,
  style,
}) {
  const {t} = useTranslation();
  const {hasTwoPanes, isTablet, isCompact, gap} = useMissedPunchLayout();
  const {actions} = useKiosk();
  const isSubmitInRow = isClockOutForgotten && hasTwoPanes && !isCompact;
  const submitProps = {
    size: isCompact ? 'small' : 'large',
    label: t('kiosk.missed.submit'),
    onPress: onSubmit,
  };
  return (
    <View style={[{gap: isCompact ? SPACING.sm : gap}, style]}>
      {errorMessage && !isCompact && (
        <KioskBanner tone="danger" message={errorMessage} />
      )}
      {isClockOutForgotten && (
        <Row gap={gap}>
          {['abandoned', 'continued'].map(choice => (
            <RowButton
              key={choice}
              size={isTablet ? 'large' : 'small'}
              variant="secondary"
              label={t(`kiosk.missed.choices.${choice}`)}
              onPress={() => actions.setExpiredShiftChoice(choice)}
            />
          ))}
          {isSubmitInRow && <RowButton {...submitProps} />}
        </Row>
      )}
      {!isSubmitInRow && <Button {...submitProps} />}
    </View>
  );
}
