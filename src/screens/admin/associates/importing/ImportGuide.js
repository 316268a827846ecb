import {useTranslation} from 'react-i18next';
import {useShareImportTemplate} from '@api/imports';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {AppText} from '@components/display/AppText';
import {EmptyState} from '@components/feedback/EmptyState';
import {ScrollContent} from '@components/layout/ScrollContent';
import {SIZES} from '@constants/theme';

const FIELDS = ['badgeId', 'displayName', 'email', 'payrollId', 'active'];

/** Explains the file's columns and offers the template. */
export function ImportGuide() {
  const {t} = useTranslation();
  const {shareTemplate, isSharing} = useShareImportTemplate();

  return (
    <ScrollContent maxWidth={SIZES.form}>
      <Card hasRows>
        <EmptyState
          icon="file-table-outline"
          title={t('importing.intro.title')}
          message={t('importing.intro.message')}>
          <Button
            variant="secondary"
            size="small"
            icon="tray-arrow-down"
            label={t('importing.intro.template')}
            isLoading={isSharing}
            onPress={shareTemplate}
          />
        </EmptyState>
      </Card>
      <Card hasRows title={t('importing.intro.columns')}>
        {FIELDS.map(field => (
          <ListRow
            key={field}
            hasDivider
            title={t(`importing.fields.${field}`)}
            subtitle={t(`importing.fieldHints.${field}`)}
          />
        ))}
      </Card>
      <AppText variant="caption" color="secondaryText">
        {t('importing.intro.rules')}
      </AppText>
    </ScrollContent>
  );
}
