import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/class-names';
import {
  filterRoster,
  ROSTER_STATUSES,
  type RosterStatus,
} from '@/queries/submissions/roster-status';
import type { MilestoneRosterEntry } from '@/services/generated/api';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { SHADOWS } from '@/theme/shadows';

const STATUS_COLORS = {
  to_review: { color: 'interior', backgroundClass: 'bg-interior' },
  ready: { color: 'primary', backgroundClass: 'bg-progress' },
  returned: { color: 'foreground', backgroundClass: 'bg-foreground' },
  missing: { color: 'muted-foreground', backgroundClass: 'bg-border' },
} as const;

interface StatusOptionProps {
  status: RosterStatus;
  count: number;
  isSelected: boolean;
  onPress(): void;
}

function StatusOption({ status, count, isSelected, onPress }: StatusOptionProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`review.list.filters.${status}`);

  return (
    <Pressable
      role="radio"
      aria-label={`${label} ${count}`}
      aria-checked={isSelected}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      // Only the longest label wraps when the row is too narrow.
      className={mergeClasses(
        'min-w-[22%] grow active:opacity-60',
        status === 'missing' && 'shrink',
      )}
    >
      <View
        className={mergeClasses(
          'grow items-center rounded-input px-0.5 pb-2 pt-1.5',
          isSelected && 'bg-background',
        )}
        style={isSelected && SHADOWS.control}
      >
        <Text
          variant="heading"
          color={count > 0 ? STATUS_COLORS[status].color : 'muted-foreground'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.tight}
        >
          {count}
        </Text>
        <Text
          variant="badge"
          color={isSelected ? 'foreground' : 'muted-foreground'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.tight}
          className="text-center font-semibold"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface StatusFilterProps {
  entries: MilestoneRosterEntry[];
  value: RosterStatus;
  onChange(status: RosterStatus): void;
}

/** Every status with its count, in one row at any width, above each one's share of the class. */
export function StatusFilter({ entries, value, onChange }: StatusFilterProps): ReactElement {
  const { t } = useTranslation();
  const options = ROSTER_STATUSES.map((status) => ({
    status,
    count: filterRoster(entries, status).length,
  }));

  return (
    <View className="gap-2.5 px-5 pb-3.5">
      <View
        role="radiogroup"
        aria-label={t('review.list.filter')}
        className="flex-row rounded-[24px] bg-muted p-1"
      >
        {options.map((option) => (
          <StatusOption
            key={option.status}
            {...option}
            isSelected={option.status === value}
            onPress={() => onChange(option.status)}
          />
        ))}
      </View>
      <View aria-hidden className="mx-1 h-1.5 flex-row gap-[3px]">
        {options
          .filter(({ count }) => count > 0)
          .map(({ status, count }) => (
            <View
              key={status}
              className={mergeClasses('rounded-full', STATUS_COLORS[status].backgroundClass)}
              style={{ flex: count }}
            />
          ))}
      </View>
    </View>
  );
}
