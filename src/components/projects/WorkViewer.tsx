import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { getWorkLabel, isPdfItem, type DisplayedWork } from './displayed-work';
import { MissingWork } from './MissingWork';
import { WorkGallery } from './WorkGallery';
import { WorkNotice } from './WorkNotice';

interface WorkViewerProps<Item> {
  items: Item[];
  initialItemId: string;
  /** For another user's work, whose owner can withdraw access. */
  isTemporary?: boolean;
  /** Header buttons for the visible item. */
  renderActions?(item: Item): ReactNode;
  /** Replaces the plain caption. */
  renderCaption?(item: Item, showNextItem: () => void): ReactNode;
}

/** Its maximum height ends inside a line, which shows that a long caption scrolls. */
function PlainCaption({ caption }: Pick<DisplayedWork, 'caption'>): ReactElement {
  return (
    <ScrollView tabIndex={0} className="max-h-[122px] grow-0">
      <Text variant="label" className="text-center">
        {caption}
      </Text>
    </ScrollView>
  );
}

interface CaptionProps<Item> extends Pick<WorkViewerProps<Item>, 'renderCaption'> {
  item: Item;
  onNext(): void;
}

function Caption<Item extends DisplayedWork>({
  item,
  renderCaption,
  onNext,
}: CaptionProps<Item>): ReactNode {
  return renderCaption?.(item, onNext) ?? <PlainCaption key={item.id} caption={item.caption} />;
}

/** A whole screen that shows one work item at a time. */
export function WorkViewer<Item extends DisplayedWork>({
  items,
  initialItemId,
  isTemporary,
  renderActions,
  renderCaption,
}: WorkViewerProps<Item>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const itemIds = items.map(({ id }) => id);
  const [selection, setSelection] = useState({
    id: initialItemId,
    index: itemIds.indexOf(initialItemId),
  });
  // A reordered item stays visible, and a deleted one is replaced by the next.
  const index = itemIds.includes(selection.id)
    ? itemIds.indexOf(selection.id)
    : Math.min(selection.index, items.length - 1);
  const item = items[index];
  if (!item) return <MissingWork />;

  const openPdf = (): void =>
    navigation.navigate('WorkPdf', {
      fileKey: item.fileKey,
      title: getWorkLabel(item, index),
      isTemporary,
    });

  const selectIndex = (newIndex: number): void =>
    setSelection({ id: itemIds[newIndex] ?? '', index: newIndex });

  function showItem(newIndex: number): void {
    // The gallery reports its index asynchronously, and typing must not reach the previous caption.
    selectIndex(newIndex);
    galleryRef.current?.setIndex(newIndex);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('projects.work.position', { position: index + 1, total: items.length })}
        actions={renderActions?.(item)}
      />
      <View className="flex-1">
        <WorkGallery
          key={itemIds.join()}
          ref={galleryRef}
          items={items}
          initialIndex={index}
          label={getWorkLabel(item, index)}
          isTemporary={isTemporary}
          onIndexChange={selectIndex}
          onTap={() => isPdfItem(item) && openPdf()}
        />
        <View className="absolute left-5 right-5 top-2">
          <WorkNotice item={item} isTemporary={isTemporary} />
        </View>
        {isPdfItem(item) && (
          <Button
            size="small"
            icon={FileText}
            label={t('projects.work.openPdf')}
            onPress={openPdf}
            className="absolute bottom-4 self-center"
          />
        )}
      </View>
      <View
        className="min-h-20 flex-row items-center gap-3 px-5 py-2"
        style={{ marginBottom: bottom }}
      >
        <IconButton
          icon={ChevronLeft}
          label={t('projects.work.previous')}
          isDisabled={index === 0}
          onPress={() => showItem(index - 1)}
        />
        <View className="flex-1">
          <Caption item={item} renderCaption={renderCaption} onNext={() => showItem(index + 1)} />
        </View>
        <IconButton
          icon={ChevronRight}
          label={t('common.next')}
          isDisabled={index === items.length - 1}
          onPress={() => showItem(index + 1)}
        />
      </View>
    </Screen>
  );
}
