import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Input } from '../ui';
import { FieldFrame, useFormField } from './FieldFrame';

export function TextField({ name, label, optional, hint, grow, ...input }) {
  const { value, error, setValue, touch } = useFormField(name);
  // Leaving an empty field says nothing yet, or the message would move the button under a thumb.
  const onBlur = () => value && touch();
  return (
    <FieldFrame {...{ label, optional, hint, error, grow }}>
      <Input
        label={label}
        value={String(value ?? '')}
        invalid={Boolean(error)}
        onChangeText={setValue}
        onBlur={onBlur}
        {...input}
      />
    </FieldFrame>
  );
}

export const EmailField = props => (
  <TextField
    name="email"
    ltr
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export function PasswordField({ name = 'password', isNew = false, ...props }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      variant="plain"
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={t(shown ? 'hidePassword' : 'showPassword')}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      name={name}
      ltr
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}
