import {useReducer} from 'react';
import {ScrollView, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {AppText} from '@components/display/AppText';
import {Row} from '@components/layout/Row';
import {KIOSK_SCREENS} from '@constants/routes';
import {RADII, SIZES, SPACING} from '@constants/theme';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook} from '@providers/ThemeProvider';
import {selectCatalog} from '@store/kioskSlice';
import {selectVisit} from '@store/visitSlice';
import {KioskMessage} from '../common/KioskMessage';
import {useKioskLayout} from '../common/useKioskLayout';
import {BadgeEntry} from './BadgeEntry';
import {ClockPanel} from './ClockPanel';
import {LockoutMessage} from './LockoutMessage';

// A phone with less safe height gets the compact layout, which does not scroll.
const MIN_REGULAR_HEIGHT = 750;

// Each language is offered in its own words.
const OTHER_LANGUAGES = {
  en: {language: 'es', label: 'Español'},
  es: {language: 'en', label: 'English'},
};

export function IdleScreen() {
  const {t, i18n} = useTranslation();
  const styles = useStyles();
  const {
    hasTwoPanes,
    isTablet,
    isSpacious,
    isShort,
    safeHeight,
    gap,
    gutter,
    padding,
  } = useKioskLayout();
  const isCompact = !isTablet && safeHeight < MIN_REGULAR_HEIGHT;
  const scanButtonSize = isCompact ? 'small' : 'medium';
  const {runtime, actions} = useKiosk();
  const {allowBadge, allowQr, allowHid} = useSelector(selectCatalog).settings;
  const {isIdentifying} = useSelector(selectVisit);
  const [, recheckLockout] = useReducer(count => count + 1, 0);
  const lockEndTime = runtime.lockout.getLockEndTime();
  const otherLanguage = OTHER_LANGUAGES[i18n.language];
  const hasKeypad = allowBadge && !lockEndTime;

  function renderMethod() {
    if (lockEndTime) {
      return (
        <LockoutMessage lockEndTime={lockEndTime} onEnd={recheckLockout} />
      );
    }
    if (allowBadge) {
      return (
        <BadgeEntry
          onSubmit={actions.submitBadge}
          isBusy={isIdentifying}
          isCompact={isCompact}
        />
      );
    }
    return (
      <KioskMessage
        icon={allowHid ? 'contactless-payment-circle-outline' : 'qrcode-scan'}
        title={t(allowHid ? 'kiosk.idle.tapCard' : 'kiosk.idle.scanPrompt')}
        message={t(
          isIdentifying ? 'kiosk.idle.checking' : 'kiosk.idle.purpose',
        )}
      />
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      bounces={false}
      contentContainerStyle={[styles.screen, hasTwoPanes && styles.twoPanes]}>
      <ClockPanel
        hasReaderHint={allowHid && hasKeypad}
        isCompact={isCompact && !hasTwoPanes}
        style={[
          padding,
          hasTwoPanes
            ? [styles.leftPane, {paddingRight: gutter}]
            : [styles.topPane, {paddingBottom: isCompact ? gap : gap * 1.5}],
        ]}
      />
      <View
        style={[
          styles.entryPane,
          padding,
          hasTwoPanes
            ? [styles.rightPane, {paddingLeft: gutter}]
            : {paddingTop: gap},
        ]}>
        <View
          style={[
            styles.entry,
            isCompact && {gap: isShort ? SPACING.xs : SPACING.sm},
            isSpacious && {gap: SPACING.lg},
          ]}>
          <Row>
            <AppText
              role="heading"
              variant={isTablet ? 'title' : 'heading'}
              style={styles.heading}>
              {hasKeypad && t('kiosk.idle.enterBadge')}
            </AppText>
            <Button
              variant="secondary"
              size={isSpacious ? 'large' : 'small'}
              icon="translate"
              label={otherLanguage.label}
              onPress={() => actions.setLanguage(otherLanguage.language)}
              style={styles.language}
            />
          </Row>
          {renderMethod()}
          {allowQr && !lockEndTime && (
            <>
              {isSpacious && (allowBadge || allowHid) && (
                <Row gap={SPACING.lg} style={styles.separator}>
                  <View style={styles.line} />
                  <AppText color="secondaryText">{t('kiosk.idle.or')}</AppText>
                  <View style={styles.line} />
                </Row>
              )}
              <Button
                variant={allowBadge || allowHid ? 'outline' : 'primary'}
                size={isTablet ? 'large' : scanButtonSize}
                icon="qrcode-scan"
                label={t('kiosk.idle.scanQr')}
                onPress={() => actions.openScreen(KIOSK_SCREENS.qrScan)}
                style={isSpacious && styles.scanButton}
              />
            </>
          )}
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: {flexGrow: 1},
  twoPanes: {flexDirection: 'row'},
  leftPane: {
    width: '52%',
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  topPane: {borderBottomWidth: 1, borderBottomColor: colors.border},
  rightPane: {flex: 1},
  entryPane: {
    flexGrow: 1,
    alignItems: 'center',
    backgroundColor: colors.surface,
  },
  entry: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 520,
    justifyContent: 'center',
    gap: SPACING.md,
  },
  heading: {flex: 1},
  language: {borderRadius: RADII.round},
  separator: {paddingVertical: SPACING.xs},
  line: {flex: 1, height: 1, backgroundColor: colors.border},
  scanButton: {minHeight: SIZES.keypadKey},
}));
