import {useTranslation} from 'react-i18next';
import {usePunch} from '@api/punches';
import {QueryContent} from '@components/feedback/QueryContent';
import {Screen} from '@components/layout/Screen';
import {ScrollContent} from '@components/layout/ScrollContent';
import {SIZES} from '@constants/theme';
import {PunchForm} from './PunchForm';
import {VoidPunchForm} from './VoidPunchForm';

function StoredPunchEditor({punchId, isVoiding}) {
  const {t} = useTranslation();
  const query = usePunch(punchId);
  if (!query.data) {
    return (
      <Screen title={t('punches.editor.correct')} maxWidth={SIZES.form}>
        <ScrollContent maxWidth={SIZES.form}>
          <QueryContent query={query} />
        </ScrollContent>
      </Screen>
    );
  }
  const Form = isVoiding ? VoidPunchForm : PunchForm;
  return <Form punch={query.data} />;
}

/**
 * With the route parameter `punchId`, corrects that punch, or voids it with
 * `isVoiding`. Otherwise adds one, prefilled from {associate, type, date, jobId}.
 */
export function PunchEditorScreen({route: {params}}) {
  return params?.punchId ? (
    <StoredPunchEditor key={params.punchId} {...params} />
  ) : (
    <PunchForm defaults={params} />
  );
}
