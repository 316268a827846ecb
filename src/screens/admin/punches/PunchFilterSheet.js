import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {ButtonRow} from '@components/buttons/ButtonRow';
import {AssociatePicker} from '@components/sheets/AssociatePicker';
import {DateTimePicker} from '@components/sheets/DateTimePicker';
import {Sheet} from '@components/sheets/Sheet';
import {useFormatters} from '@hooks/useFormatters';
import {PunchFilterFields} from './PunchFilterFields';
import {DEFAULT_PARAMS, setRangeBound} from './punchFilters';

/** The pickers are pages of this sheet, because iOS presents one modal at a time. */
export function PunchFilterSheet({initialParams, onApply, onClose}) {
  const {t} = useTranslation();
  const {getLocalDate} = useFormatters();
  const [params, setParams] = useState(initialParams);
  const [pageName, setPageName] = useState(null);

  const showFirstPage = () => setPageName(null);

  function closePage(newParams) {
    setParams(newParams);
    showFirstPage();
  }

  function renderPage() {
    if (pageName === 'associate') {
      return (
        <AssociatePicker
          value={params.associate}
          onSelect={({id, displayName}) =>
            closePage({...params, associate: {id, displayName}})
          }
        />
      );
    }
    if (pageName) {
      return (
        <DateTimePicker
          mode="date"
          label={t(`punches.filters.${pageName}`)}
          initialValue={params[pageName] ?? getLocalDate(Date.now())}
          onSelect={date => closePage(setRangeBound(params, pageName, date))}
        />
      );
    }
    return (
      <PunchFilterFields
        params={params}
        onChange={setParams}
        onOpenPage={setPageName}
      />
    );
  }

  const footer = pageName ? (
    <Button
      variant="secondary"
      label={t('common.back')}
      onPress={showFirstPage}
    />
  ) : (
    <ButtonRow
      buttons={[
        {
          variant: 'secondary',
          label: t('common.clear'),
          onPress: () => onApply(DEFAULT_PARAMS),
        },
        {label: t('punches.filters.apply'), onPress: () => onApply(params)},
      ]}
    />
  );

  return (
    <Sheet
      title={t(`punches.filters.${pageName ?? 'title'}`)}
      isTall={pageName === 'associate'}
      footer={footer}
      onBack={pageName ? showFirstPage : undefined}
      onClose={onClose}>
      {renderPage()}
    </Sheet>
  );
}
