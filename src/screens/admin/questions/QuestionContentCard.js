import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {ChipField} from '@components/inputs/ChipField';
import {TextField} from '@components/inputs/TextField';
import {FlaggedAnswersField} from './FlaggedAnswersField';
import {OptionsField} from './OptionsField';
import {ANSWER_FIELDS} from './questionForm';

const QUESTION_TYPES = ['yesno', 'choice', 'text'];

/** The fields for a question's text and answers. */
export function QuestionContentCard({form}) {
  const {t} = useTranslation();
  const {type} = form.values;
  return (
    <Card>
      <TextField
        label={t('questions.editor.text')}
        placeholder={t('questions.editor.textPlaceholder')}
        multiline
        {...form.getInputProps('text')}
      />
      <ChipField
        label={t('questions.editor.type')}
        options={QUESTION_TYPES.map(value => ({
          value,
          label: t(`questions.types.${value}`),
        }))}
        {...form.getInputProps('type')}
      />
      {type === 'choice' && <OptionsField {...form.getInputProps('options')} />}
      {type in ANSWER_FIELDS && (
        <FlaggedAnswersField
          type={type}
          {...form.getInputProps(ANSWER_FIELDS[type])}
        />
      )}
    </Card>
  );
}
