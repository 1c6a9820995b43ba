import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends InputProps, FieldProps {
  isPassword?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  isPassword,
  ...props
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const passwordProps: InputProps = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        variant="plain"
        icon={isRevealed ? EyeOff : Eye}
        label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <Field label={label} error={error} hint={hint}>
      <Input
        aria-label={label}
        isInvalid={Boolean(error)}
        {...(isPassword && passwordProps)}
        {...props}
      />
    </Field>
  );
}
