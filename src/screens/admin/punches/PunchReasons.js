import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {useFormatters} from '@hooks/useFormatters';
import {buildReasonValues, formatPunch, listReasons} from './punchText';

/** @param {{punch: import('@api/punches').PunchDetail}} props */
export function PunchReasons({punch}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {previousPunch} = punch;
  if (punch.voided) {
    return <Banner message={t('punches.detail.voidedMessage')} />;
  }
  const values = {
    ...buildReasonValues(t, formatters, punch, previousPunch?.punchTime),
    previous: previousPunch && formatPunch(t, formatters, previousPunch),
    context: previousPunch ? undefined : 'first',
  };
  return (
    <>
      {punch.shiftExceptions.map(type => (
        <Banner
          key={type}
          tone="warning"
          message={t(`punches.shiftExceptions.${type}`)}
        />
      ))}
      {listReasons(punch).map(({code, tone}) => (
        <Banner
          key={code}
          tone={tone}
          message={t(`punches.reasons.${code}.explanation`, values)}
        />
      ))}
    </>
  );
}
