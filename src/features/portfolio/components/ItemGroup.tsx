import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import { PositionBadge } from '@/components/projects/PositionBadge';
import { SortableWorkGrid } from '@/components/projects/SortableWorkGrid';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { getCoverItemId } from '@/queries/portfolio/portfolio';
import type { Portfolio, PortfolioSection, WorkItem } from '@/services/generated/api';
import { usePortfolioEdits } from '../hooks/use-portfolio-edits';
import { PickWorkButton } from './PickWorkButton';
import { SectionMenu } from './SectionMenu';

interface ItemGroupProps {
  portfolio: Portfolio;
  /** Null for the items that have no section. */
  section: PortfolioSection | null;
  items: WorkItem[];
  scrollRef: AnimatedRef<ScrollView>;
}

export function ItemGroup({ portfolio, section, items, scrollRef }: ItemGroupProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reorderItems } = usePortfolioEdits(portfolio);
  const startIndex = portfolio.items.findIndex((item) => item === items[0]);
  const hasPickerTile = section === null || items.length === 0;
  const subtitle = items.length === 0 ? t('portfolio.section.empty') : section?.description;

  const renderBadge = (index: number): ReactElement =>
    items[index]?.id === getCoverItemId(portfolio) ? (
      <Badge tone="primary" label={t('projects.work.cover')} />
    ) : (
      <PositionBadge index={startIndex + index} />
    );

  return (
    <View className="gap-2">
      {section && (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text role="heading" variant="subheading" numberOfLines={2}>
              {section.title}
            </Text>
            {subtitle ? (
              <Text
                variant="caption"
                color="muted-foreground"
                numberOfLines={items.length === 0 ? undefined : 1}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          {!hasPickerTile && <PickWorkButton variant="icon" section={section} />}
          <SectionMenu section={section} sectionIds={portfolio.sections.map(({ id }) => id)} />
        </View>
      )}

      <SortableWorkGrid
        items={items}
        scrollRef={scrollRef}
        renderBadge={renderBadge}
        trailingTiles={
          hasPickerTile ? [<PickWorkButton key="pick" variant="tile" section={section} />] : []
        }
        onPressItem={({ id }) => navigation.navigate('PortfolioItem', { itemId: id })}
        onReorder={reorderItems}
      />
    </View>
  );
}
