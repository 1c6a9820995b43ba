import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { useToday } from '@/hooks/use-today';
import { ExportButton } from './components/ExportButton';
import { ScheduleHeader } from './components/ScheduleHeader';
import { ScheduleList } from './components/ScheduleList';
import { ScheduleSkeleton } from './components/ScheduleSkeleton';
import { useSchedule } from './hooks/use-schedule';

/** `date` narrows the schedule to one day. */
type ScheduleScreenProps = StaticScreenProps<{ date?: string } | undefined>;

export function ScheduleScreen({ route }: ScheduleScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSchedule();
  // The week strip, the sections and each row's status depend on the date.
  useToday();
  const doneCount = query.data?.filter((entry) => entry.completedAt).length;
  const selectedDate = route.params?.date;
  const selectDate = (date?: string): void =>
    navigation.dispatch(CommonActions.setParams({ date }));

  return (
    <Screen>
      <ScreenHeader
        title={t('schedule.title')}
        subtitle={t('schedule.subtitle')}
        actions={query.data?.length ? <ExportButton entries={query.data} /> : null}
      />
      <ScheduleList query={query} selectedDate={selectedDate}>
        <QueryState
          query={query}
          skeleton={<ScheduleSkeleton />}
          errorTitle={t('schedule.errorTitle')}
        >
          {(entries) =>
            entries.length === 0 ? (
              <EmptyState
                icon={Flag}
                title={t('learning.noMilestonesTitle')}
                description={t('learning.noMilestonesDescription')}
              />
            ) : (
              <ScheduleHeader entries={entries} selectedDate={selectedDate} onSelect={selectDate} />
            )
          }
        </QueryState>
      </ScheduleList>
      {/* A ticked milestone leaves its section, and the next one moves under the finger. */}
      <DoubleTapGuard key={doneCount} />
    </Screen>
  );
}
