import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';

interface DoneToggleProps {
  doneCount: number;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

export function DoneToggle({ doneCount, isExpanded, onChange }: DoneToggleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      className="min-h-11 flex-row items-center justify-between pt-3 active:opacity-60"
    >
      <Text variant="overline" color="muted-foreground">
        {joinDetails([t('schedule.sections.done'), String(doneCount)])}
      </Text>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="muted-foreground" />
    </Pressable>
  );
}
