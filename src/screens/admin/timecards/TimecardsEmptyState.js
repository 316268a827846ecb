import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {Button} from '@components/buttons/Button';
import {EmptyState} from '@components/feedback/EmptyState';
import {ROUTES} from '@constants/routes';

export function TimecardsEmptyState({filter, search}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (search) {
    return (
      <EmptyState
        icon="magnify"
        title={t('common.noMatches')}
        message={t('associates.noMatchesMessage')}
      />
    );
  }
  const isFiltered = filter !== 'all';
  return (
    <EmptyState
      icon={isFiltered ? 'check-circle-outline' : 'file-table-outline'}
      tone={isFiltered ? 'success' : 'info'}
      title={t(`timecards.empty.${filter}.title`)}
      message={t(`timecards.empty.${filter}.message`)}>
      {!isFiltered && (
        <Button
          label={t('associates.empty.action')}
          onPress={() => navigation.navigate(ROUTES.associateEditor)}
        />
      )}
    </EmptyState>
  );
}
