import {ScrollView} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {Icon} from '@components/display/Icon';
import {ChipField} from '@components/inputs/ChipField';
import {SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';
import {buildFilterOptions, buildRangePresets} from './punchFilters';

/** The first page of the filter sheet. onOpenPage receives a key of `params`. */
export function PunchFilterFields({params, onChange, onOpenPage}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDate, getLocalDate} = useFormatters();
  const presets = buildRangePresets(getLocalDate(Date.now()));
  const presetName = Object.keys(presets).find(
    name =>
      presets[name].rangeStart === params.rangeStart &&
      presets[name].rangeEnd === params.rangeEnd,
  );
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ChipField
        label={t('punches.filters.show')}
        options={buildFilterOptions(t)}
        value={params.filter}
        onChange={filter => onChange({...params, filter})}
      />
      <ChipField
        label={t('punches.editor.date')}
        options={Object.keys(presets).map(value => ({
          value,
          label: t(`punches.filters.presets.${value}`),
        }))}
        value={presetName}
        onChange={name => onChange({...params, ...presets[name]})}
      />
      <Card hasRows>
        {['rangeStart', 'rangeEnd'].map((name, index) => (
          <ListRow
            key={name}
            leading={<Icon name="calendar-outline" />}
            title={t(`punches.filters.${name}`)}
            subtitle={
              params[name]
                ? formatDate(params[name])
                : t('punches.filters.presets.any')
            }
            hasDivider={index > 0}
            onPress={() => onOpenPage(name)}
          />
        ))}
        <ListRow
          leading={<Icon name="account-outline" />}
          title={t('punches.filters.associate')}
          subtitle={
            params.associate?.displayName ?? t('punches.filters.everyone')
          }
          hasDivider
          onPress={() => onOpenPage('associate')}
        />
      </Card>
    </ScrollView>
  );
}

const useStyles = createStyleHook(() => ({content: {gap: SPACING.lg}}));
