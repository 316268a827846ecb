import {ScrollView, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {IconButton} from '@components/buttons/IconButton';
import {AppText} from '@components/display/AppText';
import {Row} from '@components/layout/Row';
import {SIZES} from '@constants/theme';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook} from '@providers/ThemeProvider';
import {useKioskLayout} from './useKioskLayout';

/**
 * A kiosk screen with a title, an exit button and a footer. The content
 * scrolls, unless it is a list that scrolls itself (`hasList`).
 */
export function KioskScreen({
  title,
  subtitle,
  exitLabel,
  footer,
  hasList,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {actions} = useKiosk();
  const {isTablet, isShort, gap, padding} = useKioskLayout();
  // A fixed footer would leave a short screen no room for the content.
  // A rotation can therefore remount the footer, which must hold no state.
  const isFooterFixed = hasList || !isShort;
  const exitProps = {
    label: exitLabel ?? t('common.back'),
    icon: isTablet && !exitLabel ? 'arrow-left' : 'close',
    onPress: actions.leaveScreen,
  };
  return (
    <View style={[styles.fill, padding, {gap}]}>
      <Row>
        <View style={styles.fill}>
          <AppText
            role="heading"
            variant={isTablet ? 'largeTitle' : 'title'}
            numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant={isTablet ? 'kioskBody' : 'body'}
              color="secondaryText"
              numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {isTablet ? (
          <Button variant="secondary" size="large" {...exitProps} />
        ) : (
          <IconButton size={SIZES.kioskTarget} {...exitProps} />
        )}
      </Row>
      {hasList ? (
        <View style={[styles.fill, {gap}]}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="always"
          contentContainerStyle={[styles.content, {gap}]}>
          {children}
          {!isFooterFixed && footer}
        </ScrollView>
      )}
      {isFooterFixed && footer}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  fill: {flex: 1},
  content: {flexGrow: 1},
}));
