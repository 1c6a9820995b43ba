import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { union } from 'es-toolkit/array/union';
import { omit } from 'es-toolkit/object/omit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '@/components/layout/BottomBar';
import { QueryList } from '@/components/layout/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { getWorkLabel } from '@/components/projects/displayed-work';
import { PickerTile } from '@/components/projects/PickerTile';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/hooks/use-toast';
import { mergeClasses } from '@/lib/class-names';
import { joinDetails } from '@/lib/join-details';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { Portfolio, Project } from '@/services/generated/api';
import { PORTFOLIO_LIMITS } from '@server/features/portfolio/portfolio.rules';
import { NoWorkState } from './components/NoWorkState';
import { PortfolioLoader } from './components/PortfolioLoader';
import { PortfolioSkeleton } from './components/PortfolioSkeleton';
import { usePortfolioEdits } from './hooks/use-portfolio-edits';
import { useSelectableProjects } from './hooks/use-selectable-projects';
import { removePortfolioItem } from './queries/portfolio-items.mutations';

const COLUMN_COUNT = 3;
const MAX_ITEM_COUNT = PORTFOLIO_LIMITS.itemCount.max;

interface PickerRow {
  project: Project;
  /** The index in `project.items` of the row's first item. */
  startIndex: number;
}

interface WorkPickerProps {
  portfolio: Portfolio;
  /** The section that receives the selected items. */
  sectionId: string | null;
}

function listRows(project: Project): PickerRow[] {
  const rowCount = Math.ceil(project.items.length / COLUMN_COUNT);
  return Array.from({ length: rowCount }, (_, index) => ({
    project,
    startIndex: index * COLUMN_COUNT,
  }));
}

function WorkPicker({ portfolio, sectionId }: WorkPickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const enqueueMutation = useEnqueueMutation();
  const { addItem } = usePortfolioEdits(portfolio);
  const projects = useSelectableProjects();
  // A second tap can come before the queue has stored the first.
  const [pendingSelection, setPendingSelection] = useState<Record<string, boolean>>({});
  const selectedIds = union(
    portfolio.items.map(({ id }) => id),
    Object.keys(pendingSelection),
  ).filter((id) => pendingSelection[id] ?? true);

  async function toggleItem(itemId: string): Promise<void> {
    const isSelected = selectedIds.includes(itemId);
    if (!isSelected && selectedIds.length >= MAX_ITEM_COUNT) {
      showToast({ message: t('portfolio.full', { count: MAX_ITEM_COUNT }) });
      return;
    }
    setPendingSelection((selection) => ({ ...selection, [itemId]: !isSelected }));
    if (isSelected) await enqueueMutation(removePortfolioItem, { itemId });
    else await addItem(itemId, { sectionId });
    setPendingSelection((selection) => omit(selection, [itemId]));
  }

  function renderRow({ project: { title, items }, startIndex }: PickerRow): ReactElement {
    const endIndex = startIndex + COLUMN_COUNT;
    return (
      <>
        {startIndex === 0 && (
          <Text role="heading" variant="subheading" numberOfLines={2} className="mb-1.5">
            {title}
          </Text>
        )}
        <View className={mergeClasses('-mx-1 flex-row', endIndex >= items.length && 'pb-4')}>
          {items.slice(startIndex, endIndex).map((item, columnIndex) => (
            <PickerTile
              key={item.id}
              item={item}
              label={joinDetails([getWorkLabel(item, startIndex + columnIndex), title])}
              selectionIndex={selectedIds.indexOf(item.id)}
              onToggle={() => toggleItem(item.id)}
            />
          ))}
        </View>
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('portfolio.pickWork')}
        subtitle={t('portfolio.selectedCount', { count: selectedIds.length, max: MAX_ITEM_COUNT })}
      />
      <QueryList
        query={{ ...projects, data: projects.data?.flatMap(listRows) }}
        errorTitle={t('projects.errorTitle')}
        skeleton={<PortfolioSkeleton />}
        emptyState={<NoWorkState />}
        keyExtractor={({ project, startIndex }) => `${project.id}/${startIndex}`}
        renderItem={({ item: row }) => renderRow(row)}
      />
      <BottomBar>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </BottomBar>
    </Screen>
  );
}

export function PortfolioPickerScreen({
  route,
}: StaticScreenProps<Pick<WorkPickerProps, 'sectionId'>>): ReactElement {
  return (
    <PortfolioLoader>
      {(portfolio) => <WorkPicker portfolio={portfolio} sectionId={route.params.sectionId} />}
    </PortfolioLoader>
  );
}
