import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {HeaderAction} from '@components/buttons/HeaderAction';
import {SearchField} from '@components/inputs/SearchField';
import {Row} from '@components/layout/Row';
import {Screen} from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import {useDebouncedValue} from '@hooks/useDebouncedValue';
import {useLayout} from '@hooks/useLayout';
import {createStyleHook} from '@providers/ThemeProvider';
import {CopyWeekAction} from './CopyWeekAction';
import {DayList} from './DayList';
import {DayTabs} from './DayTabs';
import {useWeek} from './useWeek';
import {WeekGrid} from './WeekGrid';
import {WeekGridHeader} from './WeekGridHeader';
import {WeekSwitcher} from './WeekSwitcher';

/** The route parameter `date` selects the day and its week; the default is today. */
export function SchedulesScreen({navigation, route}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isWide, isLandscape} = useLayout();
  const week = useWeek(route.params?.date);
  const [searchInput, setSearchInput] = useState('');
  const search = useDebouncedValue(searchInput);
  const selectDate = date => navigation.setParams({date});
  const openEditor = useCallback(
    params =>
      navigation.navigate(ROUTES.shiftEditor, {
        date: week.selectedDate,
        ...params,
      }),
    [navigation, week.selectedDate],
  );

  const searchField = (
    <SearchField
      placeholder={t('common.searchAssociates')}
      value={searchInput}
      onChange={setSearchInput}
      style={isWide && styles.search}
    />
  );
  // The key discards the previous period's rows while the next one loads.
  const content = isWide ? (
    <WeekGrid
      key={week.dates[0]}
      week={week}
      search={search}
      onOpenEditor={openEditor}
    />
  ) : (
    <DayList
      key={week.selectedDate}
      date={week.selectedDate}
      search={search}
      header={searchField}
      onOpenEditor={openEditor}
    />
  );

  return (
    <Screen
      title={t('tabs.Schedules')}
      actions={
        <>
          <CopyWeekAction week={week} />
          <HeaderAction
            isPrimary
            icon="plus"
            label={t('schedules.add')}
            onPress={() => openEditor()}
          />
        </>
      }
      toolbar={
        <>
          <Row isWrapping={!isLandscape}>
            <WeekSwitcher
              week={week}
              onSelectDate={selectDate}
              style={styles.switcher}
            />
            {isWide && searchField}
          </Row>
          {isWide ? (
            <WeekGridHeader week={week} />
          ) : (
            <DayTabs week={week} onSelectDate={selectDate} />
          )}
        </>
      }>
      {content}
    </Screen>
  );
}

const useStyles = createStyleHook(() => ({
  switcher: {flexGrow: 1, flexShrink: 1, flexBasis: 340},
  search: {flexGrow: 2, flexShrink: 2, flexBasis: 220},
}));
