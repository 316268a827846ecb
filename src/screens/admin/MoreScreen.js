import {useTranslation} from 'react-i18next';
import {useSettings} from '@api/settings';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {IconChip} from '@components/display/IconChip';
import {Screen} from '@components/layout/Screen';
import {ScrollContent} from '@components/layout/ScrollContent';
import {PHONE_TAB_ROUTES, TAB_ICONS} from '@constants/routes';

const LISTED_ROUTES = Object.keys(TAB_ICONS).filter(
  name => !PHONE_TAB_ROUTES.includes(name),
);

export function MoreScreen({navigation}) {
  const {t} = useTranslation();
  return (
    <Screen title={t('tabs.More')} subtitle={useSettings().data?.name}>
      <ScrollContent>
        <Card hasRows>
          {LISTED_ROUTES.map((name, index) => (
            <ListRow
              key={name}
              leading={<IconChip icon={TAB_ICONS[name]} />}
              title={t(`tabs.${name}`)}
              subtitle={t(`tabDescriptions.${name}`)}
              hasDivider={index > 0}
              onPress={() =>
                navigation.navigate(name, undefined, {merge: true})
              }
            />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
