import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {KIOSK_SCREENS} from '@constants/routes';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook} from '@providers/ThemeProvider';
import {normalizeSearchText} from '@utils/normalizeSearchText';
import {KioskMessage} from '../common/KioskMessage';
import {KioskScreen} from '../common/KioskScreen';
import {TextKeyboard} from '../common/TextKeyboard';
import {useKioskLayout} from '../common/useKioskLayout';
import {JobGrid} from './JobGrid';
import {JobSearchField} from './JobSearchField';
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
  const styles = useStyles();
  const {isShort, gap} = useKioskLayout();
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

  const searchField = jobs.length >= MIN_SEARCHABLE_COUNT && (
    <JobSearchField
      value={search}
      isTyping={isTyping}
      onPress={() => setIsTyping(!isTyping)}
      onClear={clearSearch}
    />
  );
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

  const jobGrid = (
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
  );

  // On a short screen, a keyboard below the list would leave the list no height.
  return isShort ? (
    <KioskScreen hasList {...screenProps}>
      <View style={[styles.panes, {gap}]}>
        {jobGrid}
        <View style={styles.controls}>
          {searchField || <View />}
          {footer}
        </View>
      </View>
    </KioskScreen>
  ) : (
    <KioskScreen hasList footer={footer} {...screenProps}>
      {searchField}
      {jobGrid}
    </KioskScreen>
  );
}

const useStyles = createStyleHook(() => ({
  panes: {flex: 1, flexDirection: 'row'},
  controls: {width: '55%', justifyContent: 'space-between'},
}));
