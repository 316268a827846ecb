import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {AppText} from '@components/display/AppText';
import {SPACING} from '@constants/theme';
import {useLayout} from '@hooks/useLayout';
import {createStyleHook} from '@providers/ThemeProvider';
import {Column} from './Column';
import {Row} from './Row';

export function ScreenHeader({title, subtitle, actions, onBack, maxWidth}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isWide} = useLayout();
  return (
    <Column maxWidth={maxWidth} style={isWide ? styles.wide : styles.narrow}>
      <Row gap={SPACING.sm}>
        {onBack && (
          <View style={styles.back}>
            <IconButton
              icon="chevron-left"
              label={t('common.back')}
              onPress={onBack}
            />
          </View>
        )}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={isWide ? 'largeTitle' : 'title'}
            numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant={isWide ? 'body' : 'caption'}
              color="secondaryText"
              numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(() => ({
  narrow: {
    minHeight: 62,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  wide: {paddingTop: SPACING.xl},
  back: {marginLeft: -SPACING.md, marginRight: -SPACING.xs},
  titles: {flex: 1},
}));
