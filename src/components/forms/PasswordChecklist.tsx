import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasPasswordDigit, hasPasswordMinLength } from '@server/features/users/users.rules';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const REQUIREMENTS = [
  { name: 'minLength', isMetBy: hasPasswordMinLength },
  { name: 'digit', isMetBy: hasPasswordDigit },
] as const;

const STATES = {
  met: { icon: Check, color: 'primary', labelKey: 'met' },
  unmet: { icon: Circle, color: 'muted-foreground', labelKey: 'unmet' },
  refused: { icon: X, color: 'danger', labelKey: 'unmet' },
} as const;

interface PasswordChecklistProps {
  password: string;
  /** Shows unmet requirements as errors. */
  isInvalid: boolean;
}

export function PasswordChecklist({ password, isInvalid }: PasswordChecklistProps): ReactElement {
  const { t } = useTranslation();
  const unmetState = isInvalid ? STATES.refused : STATES.unmet;

  return (
    <View className="flex-row flex-wrap gap-x-3.5 gap-y-1 px-1.5">
      {REQUIREMENTS.map(({ name, isMetBy }) => {
        const { icon, color, labelKey } = isMetBy(password) ? STATES.met : unmetState;
        const requirement = t(`auth.passwordChecklist.${name}`);
        return (
          <View
            key={name}
            accessible
            role="status"
            aria-label={t(`auth.passwordChecklist.${labelKey}`, { requirement })}
            className="max-w-full flex-row items-center gap-1.5"
          >
            <Icon icon={icon} size={14} color={color} />
            <Text variant="caption" color={color} className="shrink font-semibold">
              {requirement}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
