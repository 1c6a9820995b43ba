import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getWorkLabel } from '@/components/projects/displayed-work';
import { WorkThumbnail } from '@/components/projects/WorkThumbnail';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { getCoverItemId } from '@/queries/portfolio/portfolio';
import type { Portfolio } from '@/services/generated/api';
import { PORTFOLIO_ORIENTATIONS } from '@server/features/portfolio/portfolio.rules';
import { usePortfolioEdits } from '../hooks/use-portfolio-edits';

/** Opens the choice of orientation and cover. */
export function DesignButton({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { t } = useTranslation();
  const { updateDesign } = usePortfolioEdits(portfolio);
  const [isOpen, setIsOpen] = useState(false);
  const coverItemId = getCoverItemId(portfolio);

  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={t('portfolio.design.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('portfolio.design.title')}>
        <SegmentedControl
          label={t('portfolio.design.orientation')}
          options={PORTFOLIO_ORIENTATIONS.map((value) => ({
            value,
            label: t(`portfolio.orientations.${value}`),
          }))}
          value={portfolio.orientation}
          onChange={(orientation) => updateDesign({ orientation })}
        />
        <Field label={t('projects.work.cover')}>
          <View
            role="radiogroup"
            aria-label={t('projects.work.cover')}
            className="-mx-1 flex-row flex-wrap"
          >
            {portfolio.items.map((item, index) => (
              <SpringPressable
                key={item.id}
                role="radio"
                aria-label={getWorkLabel(item, index)}
                aria-checked={item.id === coverItemId}
                onPress={() => updateDesign({ coverItemId: item.id })}
                className="w-1/4 p-1"
              >
                <WorkThumbnail item={item} />
                {item.id === coverItemId && (
                  <View className="absolute inset-0 rounded-thumbnail border-[3px] border-primary" />
                )}
              </SpringPressable>
            ))}
          </View>
        </Field>
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
