import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState } from 'react'
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
  useFormContext,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { type FieldConstraints, validateText } from '../../lib/forms/validation'
import { Field } from '../field'
import { IconButton } from '../icon-button'
import { Input, type InputProps } from '../input'

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputProps

export const URL_INPUT_PROPS = {
  ...EMAIL_INPUT_PROPS,
  inputMode: 'url',
  autoComplete: 'url',
} satisfies InputProps

type Props<Values extends FieldValues> = InputProps & {
  control: Control<Values>
  name: FieldPathByValue<Values, string>
  label: string
  hint?: string
  constraints?: FieldConstraints
  /** A rule beyond `constraints`. Returns the message for an invalid value. */
  validate?(text: string): string | undefined
  /** The field that Return moves to. */
  nextField?: FieldPathByValue<Values, string | string[]>
  isPassword?: boolean
}

export function TextField<Values extends FieldValues>(props: Props<Values>) {
  const {
    control,
    name,
    label,
    hint,
    constraints = {},
    validate,
    nextField,
    isPassword,
    ...input
  } = props
  const { t } = useTranslation()
  const { setFocus } = useFormContext<Values>()
  const [isRevealed, setIsRevealed] = useState(false)
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (text: string) =>
        validateText(isPassword ? text : text.trim(), constraints) ?? validate?.(text),
    },
  })

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        {...(nextField && {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => setFocus(nextField),
        })}
        {...(isPassword && {
          secureTextEntry: !isRevealed,
          autoCapitalize: 'none',
          autoCorrect: false,
          trailing: (
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              variant="plain"
              label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          ),
        })}
        {...input}
      />
    </Field>
  )
}
