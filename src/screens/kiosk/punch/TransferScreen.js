import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {IconButton} from '@components/buttons/IconButton';
import {Touchable} from '@components/buttons/Touchable';
import {Icon} from '@components/display/Icon';
import {KIOSK_SCREENS} from '@constants/routes';
import {SIZES} from '@constants/theme';
import {useKiosk} from '@providers/KioskProvider';
import {normalizeSearchText} from '@utils/normalizeSearchText';
import {EntryDisplay} from '../common/EntryDisplay';
import {KioskMessage} from '../common/KioskMessage';
import {KioskScreen} from '../common/KioskScreen';
import {TextKeyboard} from '../common/TextKeyboard';
import {JobGrid} from './JobGrid';
import {JobTile} from './JobTile';

const MIN_SEARCHABLE_COUNT = 10;
const MAX_SEARCH_LENGTH = 30;

function indexActiveJobs(jobs) {
  return jobs
    .filter(job => job.active)
    .map(job => ({
      ...job,
      searchText: normalizeSearchText(`${job.name} ${job.code}`),
    }))
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

export function TransferScreen({associate, catalog}) {
  const {t} = useTranslation();
  const {actions} = useKiosk();
  const [search, setSearch] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  const [selectedJob, setSelectedJob] = useState(null);
  const jobs = useMemo(() => indexActiveJobs(catalog.jobs), [catalog.jobs]);
  const searchText = normalizeSearchText(search);
  const screenProps = {
    title: t('punchTypes.transfer'),
    subtitle: associate.displayName,
    exitLabel: t('common.cancel'),
  };

  function selectJob(job) {
    setSelectedJob(job);
    setIsTyping(false);
  }

  function clearSearch() {
    setSearch('');
    setIsTyping(false);
  }

  if (jobs.length === 0) {
    return (
      <KioskScreen {...screenProps}>
        <KioskMessage
          icon="briefcase-outline"
          title={t('kiosk.transfer.empty.title')}
          message={t('kiosk.transfer.empty.message')}
        />
      </KioskScreen>
    );
  }

  const footer = isTyping ? (
    <View>
      <TextKeyboard
        value={search}
        onChange={setSearch}
        maxLength={MAX_SEARCH_LENGTH}
      />
    </View>
  ) : (
    <Button
      size="large"
      disabled={!selectedJob}
      label={
        selectedJob
          ? t('kiosk.transfer.confirm', {name: selectedJob.name})
          : t('kiosk.transfer.choose')
      }
      onPress={() =>
        actions.completeStep(KIOSK_SCREENS.transfer, {jobId: selectedJob.id})
      }
    />
  );

  return (
    <KioskScreen hasList footer={footer} {...screenProps}>
      {jobs.length >= MIN_SEARCHABLE_COUNT && (
        <Touchable
          role="searchbox"
          aria-label={t('common.search')}
          onPress={() => setIsTyping(!isTyping)}>
          <EntryDisplay
            value={search}
            placeholder={t('kiosk.transfer.search')}
            leading={<Icon name="magnify" size={28} />}
            trailing={
              (isTyping || search !== '') && (
                <IconButton
                  icon="close"
                  label={t('common.clear')}
                  size={SIZES.kioskTarget}
                  onPress={clearSearch}
                />
              )
            }
          />
        </Touchable>
      )}
      <JobGrid
        jobs={jobs.filter(job => job.searchText.includes(searchText))}
        renderJob={job => (
          <JobTile
            job={job}
            isCurrent={job.id === associate.currentJobId}
            isSelected={job.id === selectedJob?.id}
            onPress={() => selectJob(job)}
          />
        )}
      />
    </KioskScreen>
  );
}
