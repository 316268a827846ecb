import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {IconButton} from '@components/buttons/IconButton';
import {Field} from '@components/inputs/Field';
import {TextField} from '@components/inputs/TextField';
import {MIN_OPTION_COUNT, OPTIONS_RULE} from './questionForm';

/** The value is a list of {text, isFlagged}. */
export function OptionsField({value: options, onChange, error}) {
  const {t} = useTranslation();

  const setText = (target, text) =>
    onChange(
      options.map(option => (option === target ? {...option, text} : option)),
    );
  const removeOption = target =>
    onChange(options.filter(option => option !== target));

  return (
    <Field label={t('questions.editor.options')} error={error}>
      {options.map((option, index) => {
        const label = t('questions.editor.option', {number: index + 1});
        return (
          <TextField
            key={index}
            aria-label={label}
            placeholder={label}
            maxLength={OPTIONS_RULE.items.maxLength}
            value={option.text}
            onChange={text => setText(option, text)}
            trailing={
              options.length > MIN_OPTION_COUNT && (
                <IconButton
                  icon="close"
                  color="secondaryText"
                  label={t('questions.editor.removeOption', {
                    number: index + 1,
                  })}
                  onPress={() => removeOption(option)}
                />
              )
            }
          />
        );
      })}
      {options.length < OPTIONS_RULE.maxItems && (
        <Button
          variant="secondary"
          size="small"
          icon="plus"
          label={t('questions.editor.addOption')}
          onPress={() => onChange([...options, {text: '', isFlagged: false}])}
        />
      )}
    </Field>
  );
}
