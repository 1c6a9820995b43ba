import { union } from 'es-toolkit/array/union';
import { createEdit } from '@/lib/changed-values';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { Portfolio } from '@/services/generated/api';
import { DEFAULT_ITEM_SETTINGS, getItemSettings } from '@server/features/portfolio/portfolio.rules';
import {
  addPortfolioItem,
  reorderPortfolioItems,
  updatePortfolioItem,
  type ItemChanges,
} from '../queries/portfolio-items.mutations';
import { updatePortfolioDesign, type DesignChanges } from '../queries/portfolio.mutations';

/** Each function resolves to false when its edit could not be queued. */
interface PortfolioEdits {
  updateDesign(changes: DesignChanges): Promise<boolean>;
  addItem(itemId: string, settings: ItemChanges): Promise<boolean>;
  updateItem(itemId: string, changes: ItemChanges): Promise<boolean>;
  /** Puts `itemIds` first in their section, in that order. They need not be in `portfolio` yet. */
  reorderItems(itemIds: string[]): Promise<boolean>;
}

export function usePortfolioEdits(portfolio: Portfolio): PortfolioEdits {
  const enqueueMutation = useEnqueueMutation();

  async function enqueueSettings(
    itemId: string,
    baseSettings: ItemChanges,
    changes: ItemChanges,
  ): Promise<boolean> {
    const edit = createEdit(baseSettings, { ...baseSettings, ...changes });
    const section = portfolio.sections.find(({ id }) => id === edit?.changes.sectionId);
    return (
      !edit ||
      enqueueMutation(updatePortfolioItem, { itemId, sectionTitle: section?.title, ...edit })
    );
  }

  return {
    async updateDesign(changes) {
      const edit = createEdit<DesignChanges>(portfolio, { ...portfolio, ...changes });
      return !edit || enqueueMutation(updatePortfolioDesign, edit);
    },
    addItem: async (itemId, settings) =>
      (await enqueueMutation(addPortfolioItem, { itemId })) &&
      enqueueSettings(itemId, DEFAULT_ITEM_SETTINGS, settings),
    updateItem: (itemId, changes) =>
      enqueueSettings(itemId, getItemSettings(portfolio, itemId), changes),
    // The whole order is sent, because this edit replaces an earlier one of another section.
    reorderItems: (itemIds) =>
      enqueueMutation(reorderPortfolioItems, { itemIds: union(itemIds, portfolio.itemIds) }),
  };
}
