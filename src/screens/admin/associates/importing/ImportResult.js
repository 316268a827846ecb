import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/display/AppText';
import {Banner} from '@components/feedback/Banner';
import {EmptyState} from '@components/feedback/EmptyState';
import {PagedList} from '@components/layout/PagedList';
import {SIZES} from '@constants/theme';
import {ImportRow} from './ImportRow';
import {OutcomeTabs} from './OutcomeTabs';

const OUTCOMES_BY_PRIORITY = ['refused', 'added', 'updated', 'unchanged'];

/**
 * The rows of a preview, or with `isSaved` those of the finished import.
 *
 * @param {{result: import('@api/imports').ImportResult}} props
 */
export function ImportResult({result, isSaved}) {
  const {t} = useTranslation();
  const [outcome, setOutcome] = useState(
    OUTCOMES_BY_PRIORITY.find(name => result[name].count > 0) ?? 'added',
  );
  const {ignoredColumns, sheetName, refused} = result;
  const {rows, count} = result[outcome];
  const notes = [
    sheetName && t('importing.preview.sheetName', {name: sheetName}),
    ignoredColumns.length > 0 &&
      t('importing.preview.ignoredColumns', {
        columns: ignoredColumns.join(', '),
      }),
    rows.length < count &&
      t('importing.preview.truncated', {
        shownCount: rows.length,
        totalCount: count,
      }),
  ].filter(Boolean);

  return (
    <PagedList
      query={{data: rows}}
      maxWidth={SIZES.form}
      getKey={row => String(row.rowNumber)}
      header={
        <>
          {isSaved && (
            <EmptyState
              icon="check"
              tone="success"
              title={t('importing.result.title')}
              message={t('importing.result.message')}
            />
          )}
          <OutcomeTabs result={result} value={outcome} onChange={setOutcome} />
          {!isSaved && refused.count > 0 && (
            <Banner
              tone="warning"
              message={t('importing.preview.refused', {count: refused.count})}
            />
          )}
          {notes.map(note => (
            <AppText key={note} variant="caption" color="secondaryText">
              {note}
            </AppText>
          ))}
        </>
      }
      emptyState={
        <EmptyState
          icon="table-row"
          tone="neutral"
          title={t('importing.preview.noRows')}
        />
      }
      renderRow={row => <ImportRow row={row} />}
    />
  );
}
