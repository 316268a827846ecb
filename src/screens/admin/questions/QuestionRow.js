import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {ListRow} from '@components/cards/ListRow';
import {IconChip} from '@components/display/IconChip';
import {Pill} from '@components/display/Pill';
import {Row} from '@components/layout/Row';
import {PUNCH_TYPES} from '@constants/punches';
import {SPACING} from '@constants/theme';
import {useLayout} from '@hooks/useLayout';
import {createStyleHook} from '@providers/ThemeProvider';

const TYPE_ICONS = {
  yesno: 'thumbs-up-down-outline',
  choice: 'format-list-bulleted',
  text: 'text-long',
};

/** @param {{question: import('@api/questions').Question}} props */
export function QuestionRow({question, onPress, onMoveUp, onMoveDown}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isWide} = useLayout();
  const {text, type, active, appliesTo, flaggedAnswers} = question;
  const punchLabels = PUNCH_TYPES.filter(punchType =>
    appliesTo.includes(punchType),
  ).map(punchType => t(`punches.types.${punchType}`));
  return (
    <Row gap={0}>
      <View style={styles.summary}>
        <ListRow
          leading={
            isWide && (
              <IconChip
                icon={TYPE_ICONS[type]}
                tone={active ? 'info' : 'neutral'}
              />
            )
          }
          title={text}
          subtitle={`${t(`questions.types.${type}`)} · ${punchLabels.join(', ')}`}
          hasChevron={false}
          onPress={onPress}>
          <Row isWrapping gap={SPACING.sm} style={styles.pills}>
            {!active && <Pill label={t('questions.inactive')} />}
            {question.required ? (
              <Pill tone="info" label={t('questions.required')} />
            ) : (
              <Pill label={t('questions.optional')} />
            )}
            {flaggedAnswers.length > 0 && (
              <Pill
                tone="warning"
                label={t('questions.flagCount', {count: flaggedAnswers.length})}
              />
            )}
          </Row>
        </ListRow>
      </View>
      <View style={[styles.moveButtons, isWide && styles.wideMoveButtons]}>
        <IconButton
          icon="arrow-up"
          label={t('questions.moveUp', {text})}
          disabled={!onMoveUp}
          onPress={onMoveUp}
        />
        <IconButton
          icon="arrow-down"
          label={t('questions.moveDown', {text})}
          disabled={!onMoveDown}
          onPress={onMoveDown}
        />
      </View>
    </Row>
  );
}

const useStyles = createStyleHook(() => ({
  summary: {flex: 1},
  pills: {marginTop: SPACING.sm},
  moveButtons: {paddingRight: SPACING.sm},
  wideMoveButtons: {flexDirection: 'row'},
}));
