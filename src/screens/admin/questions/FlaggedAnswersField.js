import {useTranslation} from 'react-i18next';
import {ChipField} from '@components/inputs/ChipField';

/** The value is a list of {text, isFlagged}. Blank answers are not offered. */
export function FlaggedAnswersField({type, value: answers, onChange}) {
  const {t} = useTranslation();
  const options = answers
    .map(({text}, index) => ({
      value: index,
      label: type === 'yesno' ? t(`answers.${text}`) : text.trim(),
    }))
    .filter(option => option.label);
  if (options.length === 0) {
    return null;
  }
  return (
    <ChipField
      label={t('questions.editor.flaggedAnswers')}
      hint={t('questions.editor.flaggedAnswersHint')}
      options={options}
      value={[...answers.keys()].filter(index => answers[index].isFlagged)}
      onChange={indexes =>
        onChange(
          answers.map(({text}, index) => ({
            text,
            isFlagged: indexes.includes(index),
          })),
        )
      }
    />
  );
}
