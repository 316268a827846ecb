import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {KIOSK_SCREENS} from '@constants/routes';
import {useKiosk} from '@providers/KioskProvider';
import {KioskMessage} from '../common/KioskMessage';
import {KioskScreen} from '../common/KioskScreen';

export function EarlyBreakScreen({visit, associate, catalog}) {
  const {t} = useTranslation();
  const {runtime, actions} = useKiosk();
  const elapsedMs =
    runtime.clock.getTime() - Date.parse(associate.lastPunchTime);
  const type = visit.draft.types.at(-1);
  return (
    <KioskScreen
      title={t(`punchTypes.${type}`)}
      subtitle={associate.displayName}
      exitLabel={t('common.cancel')}>
      <KioskMessage
        icon="coffee-outline"
        tone="warning"
        title={t('kiosk.earlyBreak.title')}
        message={t('kiosk.earlyBreak.message', {
          minutes: Math.max(0, Math.floor(elapsedMs / 60_000)),
          minimum: catalog.settings.minBreakMinutes,
        })}>
        <Button
          size="large"
          label={t(`kiosk.earlyBreak.confirm.${type}`)}
          onPress={() => actions.completeStep(KIOSK_SCREENS.earlyBreak)}
        />
        <Button
          size="large"
          variant="secondary"
          label={t('kiosk.earlyBreak.cancel')}
          onPress={actions.leaveScreen}
        />
      </KioskMessage>
    </KioskScreen>
  );
}
