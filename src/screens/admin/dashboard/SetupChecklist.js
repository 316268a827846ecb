import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {AppText} from '@components/display/AppText';
import {IconChip} from '@components/display/IconChip';
import {Pill} from '@components/display/Pill';
import {Row} from '@components/layout/Row';
import {ROUTES} from '@constants/routes';
import {RADII, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

const STEPS = [
  {
    name: 'hasAssociate',
    icon: 'account-plus-outline',
    routeName: ROUTES.associateEditor,
  },
  {name: 'hasDevice', icon: 'tablet', routeName: ROUTES.registrationCode},
  {name: 'hasPunch', icon: 'clock-check-outline'},
];

/** `setup` holds one boolean for each name in STEPS. */
export function SetupChecklist({setup}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const doneCount = STEPS.filter(step => setup[step.name]).length;
  const currentStep = STEPS.find(step => !setup[step.name]);

  function renderStep(step) {
    const {name, icon, routeName} = step;
    const isDone = setup[name];
    return (
      <Row key={name} gap={SPACING.lg} style={styles.step}>
        <IconChip
          icon={isDone ? 'check' : icon}
          tone={isDone ? 'success' : 'info'}
          size={48}
        />
        <View style={styles.text}>
          <AppText variant="heading">
            {t(`dashboard.setup.${name}.title`)}
          </AppText>
          {isDone ? (
            <Pill label={t('common.done')} tone="success" />
          ) : (
            <AppText color="secondaryText">
              {t(`dashboard.setup.${name}.message`)}
            </AppText>
          )}
          {routeName && !isDone && (
            <Button
              size="small"
              variant={step === currentStep ? 'primary' : 'secondary'}
              label={t(`dashboard.setup.${name}.action`)}
              style={styles.button}
              onPress={() => navigation.navigate(routeName)}
            />
          )}
        </View>
      </Row>
    );
  }

  return (
    <Card>
      <View>
        <AppText variant="title" role="heading">
          {t('dashboard.setup.title')}
        </AppText>
        <AppText color="secondaryText">
          {t('dashboard.setup.progress', {doneCount, stepCount: STEPS.length})}
        </AppText>
      </View>
      <Row gap={SPACING.xs}>
        {STEPS.map(({name}, index) => (
          <View
            key={name}
            style={[styles.segment, index < doneCount && styles.doneSegment]}
          />
        ))}
      </Row>
      {STEPS.map(renderStep)}
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  segment: {
    flex: 1,
    height: 6,
    borderRadius: RADII.round,
    backgroundColor: colors.border,
  },
  doneSegment: {backgroundColor: colors.success},
  step: {alignItems: 'flex-start', paddingVertical: SPACING.sm},
  text: {flex: 1, alignItems: 'flex-start', gap: SPACING.xs},
  button: {marginTop: SPACING.sm},
}));
