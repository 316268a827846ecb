import {useTranslation} from 'react-i18next';
import {useQuestions} from '@api/questions';
import {Card} from '@components/cards/Card';
import {ChipField} from '@components/inputs/ChipField';
import {SelectField} from '@components/inputs/SelectField';
import {SwitchField} from '@components/inputs/SwitchField';
import {TextField} from '@components/inputs/TextField';
import {PUNCH_TYPES} from '@constants/punches';
import {FlaggedAnswersField} from './FlaggedAnswersField';
import {OptionsField} from './OptionsField';
import {ANSWER_FIELDS} from './questionForm';

const QUESTION_TYPES = ['yesno', 'choice', 'text'];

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

export function QuestionFields({form}) {
  const {t} = useTranslation();
  const {data: questions = []} = useQuestions();
  const {id, type} = form.values;
  const orderOptions = buildOrderOptions(t, questions, !id);
  const buildOptions = (values, keyPrefix) =>
    values.map(value => ({value, label: t(`${keyPrefix}.${value}`)}));
  return (
    <>
      <Card>
        <TextField
          label={t('questions.editor.text')}
          multiline
          {...form.getInputProps('text')}
        />
        <ChipField
          label={t('questions.editor.type')}
          options={buildOptions(QUESTION_TYPES, 'questions.types')}
          {...form.getInputProps('type')}
        />
        {type === 'choice' && (
          <OptionsField {...form.getInputProps('options')} />
        )}
        {type in ANSWER_FIELDS && (
          <FlaggedAnswersField
            type={type}
            {...form.getInputProps(ANSWER_FIELDS[type])}
          />
        )}
      </Card>
      <Card>
        <ChipField
          label={t('questions.editor.appliesTo')}
          options={buildOptions(PUNCH_TYPES, 'punchTypes')}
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
    </>
  );
}
