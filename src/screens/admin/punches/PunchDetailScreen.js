import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {usePunch} from '@api/punches';
import {Button} from '@components/buttons/Button';
import {HeaderAction} from '@components/buttons/HeaderAction';
import {QueryContent} from '@components/feedback/QueryContent';
import {Screen} from '@components/layout/Screen';
import {ScrollContent} from '@components/layout/ScrollContent';
import {TwoColumns} from '@components/layout/TwoColumns';
import {ROUTES} from '@constants/routes';
import {useDetailLayout} from '@hooks/useDetailLayout';
import {useFormatters} from '@hooks/useFormatters';
import {useOpenTab} from '@hooks/useOpenTab';
import {PunchActions} from './PunchActions';
import {PunchAnswersCard} from './PunchAnswersCard';
import {PunchFactsCard} from './PunchFactsCard';
import {DEFAULT_PARAMS} from './punchFilters';
import {PunchHistoryCard} from './PunchHistoryCard';
import {PunchPhotoCard} from './PunchPhotoCard';
import {PunchReasons} from './PunchReasons';
import {PunchSummaryCard} from './PunchSummaryCard';

// The rejections that adding an earlier punch can resolve.
const REPLAY_REJECT_REASONS = ['duplicate_punch', 'invalid_transition'];

/** Shows the latest version of the punch in the route parameter `punchId`. */
export function PunchDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const {getLocalDate} = useFormatters();
  const {hasColumns, maxWidth} = useDetailLayout();
  const openTab = useOpenTab();
  const query = usePunch(route.params.punchId);
  const punch = query.data;
  const latestId = punch?.superseded ? punch.versions.at(-1).id : null;

  useEffect(() => {
    if (latestId) {
      navigation.setParams({punchId: latestId});
    }
  }, [latestId, navigation]);

  const openEditor = params =>
    navigation.navigate(ROUTES.punchEditor, {
      punchId: route.params.punchId,
      ...params,
    });

  const renderOverview = () => (
    <>
      <PunchSummaryCard punch={punch}>
        <PunchReasons punch={punch} />
        {REPLAY_REJECT_REASONS.includes(punch.rejectReason) && (
          <Button
            variant="secondary"
            size="small"
            icon="plus"
            label={t('punches.detail.addMissing')}
            onPress={() =>
              navigation.navigate(ROUTES.punchEditor, {
                associate: punch.associate,
                date: getLocalDate(punch.punchTime),
              })
            }
          />
        )}
      </PunchSummaryCard>
      {Boolean(punch.reason) && <PunchHistoryCard versions={punch.versions} />}
      {punch.answers.length > 0 && <PunchAnswersCard answers={punch.answers} />}
      {punch.hasPhoto && <PunchPhotoCard punch={punch} />}
    </>
  );

  const renderDetails = () => (
    <>
      <PunchFactsCard punch={punch} />
      {!punch.voided && (
        <Button
          variant="dangerOutline"
          icon="cancel"
          label={t('punches.void.action')}
          onPress={() => openEditor({isVoiding: true})}
        />
      )}
    </>
  );

  return (
    <Screen
      title={punch?.associate.displayName ?? t('punches.detail.title')}
      subtitle={
        punch && t('common.badgeNumber', {badgeId: punch.associate.badgeId})
      }
      maxWidth={maxWidth}
      actions={
        punch && (
          <HeaderAction
            icon="format-list-bulleted"
            label={t('punches.detail.allPunches')}
            onPress={() =>
              openTab(ROUTES.punches, {
                ...DEFAULT_PARAMS,
                associate: punch.associate,
              })
            }
          />
        )
      }
      footer={
        punch && <PunchActions punch={punch} onCorrect={() => openEditor()} />
      }>
      <ScrollContent key={punch?.id} query={query} maxWidth={maxWidth}>
        <QueryContent query={query}>
          {() => (
            <TwoColumns
              isSideBySide={hasColumns}
              left={renderOverview()}
              right={renderDetails()}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
