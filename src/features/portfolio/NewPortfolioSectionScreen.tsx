import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { union } from 'es-toolkit/array/union';
import { xor } from 'es-toolkit/array/xor';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { getWorkLabel } from '@/components/projects/displayed-work';
import { PickerTile } from '@/components/projects/PickerTile';
import { Field } from '@/components/ui/Field';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useToast } from '@/hooks/use-toast';
import { limitTextEdit } from '@/lib/limit-text-edit';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { Portfolio, Project } from '@/services/generated/api';
import { getItemSettings, PORTFOLIO_LIMITS } from '@server/features/portfolio/portfolio.rules';
import { PortfolioLoader } from './components/PortfolioLoader';
import { parseSectionValues, SectionFields } from './components/SectionFields';
import { usePortfolioEdits } from './hooks/use-portfolio-edits';
import { useSelectableProjects } from './hooks/use-selectable-projects';
import { createPortfolioSection } from './queries/portfolio-sections.mutations';

const MAX_ITEM_COUNT = PORTFOLIO_LIMITS.itemCount.max;

interface SectionFormProps {
  portfolio: Portfolio;
  /** Supplies the text and the work. Without it, the work comes from the portfolio. */
  project: Project | undefined;
}

/** The items of `project` that are in no other section, as far as the portfolio's limit allows. */
function listInitialIds({ portfolio, project }: SectionFormProps): string[] {
  const itemIds = project?.items.map(({ id }) => id) ?? [];
  const allowedIds = union(portfolio.itemIds, itemIds).slice(0, MAX_ITEM_COUNT);
  return itemIds.filter(
    (id) => allowedIds.includes(id) && !getItemSettings(portfolio, id).sectionId,
  );
}

function SectionForm({ portfolio, project }: SectionFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const enqueueMutation = useEnqueueMutation();
  const { addItem, updateItem, reorderItems } = usePortfolioEdits(portfolio);
  const [sectionId] = useState(() => randomUUID());
  const [selectedIds, setSelectedIds] = useState(() => listInitialIds({ portfolio, project }));
  const { items } = project ?? portfolio;
  const countItems = (itemIds: string[]): number => union(portfolio.itemIds, itemIds).length;
  const { form, restoredDraft, clearDraft } = useDraftForm(
    `portfolio-section-new-${project?.id ?? 'blank'}`,
    {
      title: project?.title ?? '',
      description: limitTextEdit(
        '',
        project?.description ?? '',
        PORTFOLIO_LIMITS.sectionDescription.max,
      ),
    },
  );

  const submission = useFormSubmit(form, async (values) => {
    const section = { id: sectionId, ...parseSectionValues(values) };
    if (!(await enqueueMutation(createPortfolioSection, section))) return;
    for (const itemId of selectedIds) {
      const saveItem = portfolio.itemIds.includes(itemId) ? updateItem : addItem;
      if (!(await saveItem(itemId, { sectionId }))) return;
    }
    if (selectedIds.some((id) => portfolio.itemIds.includes(id))) await reorderItems(selectedIds);
    await clearDraft();
    navigation.goBack();
  });

  function toggleItem(itemId: string): void {
    const itemIds = xor(selectedIds, [itemId]);
    if (countItems(itemIds) <= MAX_ITEM_COUNT) setSelectedIds(itemIds);
    else showToast({ message: t('portfolio.full', { count: MAX_ITEM_COUNT }) });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(project ? 'portfolio.addProject' : 'portfolio.section.add')}
        subtitle={t('portfolio.section.totalCount', {
          count: countItems(selectedIds),
          max: MAX_ITEM_COUNT,
        })}
      />
      <FormScrollView>
        <DraftNotice draft={restoredDraft} />
        <SectionFields form={form} />
        {items.length > 0 && (
          <Field label={t('portfolio.section.items')}>
            <View className="-mx-1 flex-row flex-wrap">
              {items.map((item, index) => (
                <PickerTile
                  key={item.id}
                  item={item}
                  label={getWorkLabel(item, index)}
                  selectionIndex={selectedIds.indexOf(item.id)}
                  onToggle={() => toggleItem(item.id)}
                />
              ))}
            </View>
          </Field>
        )}
      </FormScrollView>
      <SubmitBar label={t('portfolio.section.submit')} submission={submission} />
    </Screen>
  );
}

export function NewPortfolioSectionScreen({
  route,
}: StaticScreenProps<{ projectId?: string }>): ReactElement {
  const project = useSelectableProjects().data?.find(({ id }) => id === route.params.projectId);
  return (
    <PortfolioLoader>
      {(portfolio) => <SectionForm portfolio={portfolio} project={project} />}
    </PortfolioLoader>
  );
}
