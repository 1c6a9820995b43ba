import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';
import type { ScheduleEntry } from '../schedule-entries';
import { EntryList } from './EntryList';

export function DoneSection({ entries }: { entries: ScheduleEntry[] }): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0) return null;

  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="-my-3 min-h-11 flex-row items-center justify-between active:opacity-60"
      >
        <Text variant="overline" color="muted-foreground">
          {joinDetails([t('schedule.sections.done'), String(entries.length)])}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="muted-foreground" />
      </Pressable>
      {isExpanded && <EntryList entries={entries} />}
    </>
  );
}
