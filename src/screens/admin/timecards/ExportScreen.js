import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTimecardSummary} from '@api/timecards';
import {Card} from '@components/cards/Card';
import {QueryContent} from '@components/feedback/QueryContent';
import {Screen} from '@components/layout/Screen';
import {ScrollContent} from '@components/layout/ScrollContent';
import {OptionRow} from '@components/sheets/OptionRow';
import {SIZES} from '@constants/theme';
import {ExportActions} from './ExportActions';
import {ExportChecks} from './ExportChecks';
import {PayPeriodSwitcher} from './PayPeriodSwitcher';
import {useSelectedPeriod} from './useSelectedPeriod';

const OPTIONS_BY_FIELD = {
  report: ['totals', 'daily', 'punches'],
  format: ['csv', 'xlsx'],
};

/** The route parameters are `date`, and `associate` to export one timecard. */
export function ExportScreen({route}) {
  const {t} = useTranslation();
  const associate = route.params?.associate;
  const period = useSelectedPeriod();
  const summaryQuery = useTimecardSummary(period.range, associate?.id);
  const query = period.getDisplayedQuery(summaryQuery);
  const summary = summaryQuery.data;
  const [options, setOptions] = useState({report: 'totals', format: 'csv'});
  const request = {...period.range, ...options, associateId: associate?.id};

  return (
    <Screen
      title={t('timecards.export.title')}
      subtitle={associate?.displayName}
      maxWidth={SIZES.form}
      footer={
        // The key discards a finished file when the request changes.
        summary && (
          <ExportActions
            key={JSON.stringify(request)}
            request={request}
            summary={summary}
          />
        )
      }>
      <ScrollContent query={query} maxWidth={SIZES.form}>
        <PayPeriodSwitcher period={period} />
        <QueryContent query={query}>
          {() => <ExportChecks summary={summary} associate={associate} />}
        </QueryContent>
        {summary &&
          Object.entries(OPTIONS_BY_FIELD).map(([field, values]) => (
            <Card key={field} hasRows title={t(`timecards.export.${field}`)}>
              {values.map(value => (
                <OptionRow
                  key={value}
                  hasDivider
                  title={t(`timecards.export.options.${value}.title`)}
                  subtitle={t(`timecards.export.options.${value}.description`)}
                  isSelected={options[field] === value}
                  onPress={() => setOptions({...options, [field]: value})}
                />
              ))}
            </Card>
          ))}
      </ScrollContent>
    </Screen>
  );
}
