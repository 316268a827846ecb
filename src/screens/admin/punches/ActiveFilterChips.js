import {useTranslation} from 'react-i18next';
import {Chip} from '@components/inputs/Chip';
import {Row} from '@components/layout/Row';
import {SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {formatRange} from './punchFilters';

/** Shows the associate and date filters. A press removes one. */
export function ActiveFilterChips({params, onChange}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const renderChip = (label, changes) => (
    <Chip
      isSelected
      label={label}
      aria-label={t('punches.filters.remove', {label})}
      trailingIcon="close"
      onPress={() => onChange(changes)}
    />
  );
  return (
    <Row gap={SPACING.sm} isWrapping>
      {params.associate &&
        renderChip(params.associate.displayName, {associate: null})}
      {Boolean(params.rangeStart || params.rangeEnd) &&
        renderChip(formatRange(t, formatters, params), {
          rangeStart: null,
          rangeEnd: null,
        })}
    </Row>
  );
}
