import {useTranslation} from 'react-i18next';
import {useQuestions} from '@api/questions';
import {Card} from '@components/cards/Card';
import {ChipField} from '@components/inputs/ChipField';
import {SelectField} from '@components/inputs/SelectField';
import {SwitchField} from '@components/inputs/SwitchField';
import {PUNCH_TYPES} from '@constants/punches';

/** A new question without an order comes last. */
function buildOrderOptions(t, questions, isNew) {
  const orders = questions.map(question => question.order);
  const values = isNew ? [...orders, undefined] : orders;
  return values.map((value, index) => ({
    value,
    label: t('questions.editor.position', {
      number: index + 1,
      total: values.length,
    }),
  }));
}

/** The fields that determine when a question is asked. */
export function QuestionRulesCard({form}) {
  const {t} = useTranslation();
  const {data: questions = []} = useQuestions();
  const orderOptions = buildOrderOptions(t, questions, !form.values.id);
  return (
    <Card>
      <ChipField
        label={t('questions.editor.appliesTo')}
        options={PUNCH_TYPES.map(value => ({
          value,
          label: t(`punchTypes.${value}`),
        }))}
        {...form.getInputProps('appliesTo')}
      />
      {orderOptions.length > 1 && (
        <SelectField
          label={t('questions.editor.order')}
          options={orderOptions}
          {...form.getInputProps('order')}
        />
      )}
      <SwitchField
        label={t('questions.required')}
        hint={t('questions.editor.requiredHint')}
        {...form.getInputProps('required')}
      />
      <SwitchField
        label={t('questions.editor.active')}
        hint={t('questions.editor.activeHint')}
        {...form.getInputProps('active')}
      />
    </Card>
  );
}
