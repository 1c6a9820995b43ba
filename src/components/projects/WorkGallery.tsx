import { useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { getAspectRatio, type DisplayedWork } from './displayed-work';
import { WorkImage } from './WorkImage';

interface WorkGalleryProps {
  ref: Ref<GalleryRefType>;
  items: DisplayedWork[];
  initialIndex: number;
  /** Names the visible item for screen readers. */
  label: string;
  isTemporary?: boolean;
  onIndexChange(index: number): void;
  onTap(): void;
}

/** Swipes between uncropped items, and zooms by pinch or double tap. */
export function WorkGallery({
  items,
  label,
  isTemporary,
  ...galleryProps
}: WorkGalleryProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function renderItem(item: DisplayedWork): ReactElement {
    return (
      <View style={fitContainer(getAspectRatio(item), size)}>
        <WorkImage
          item={item}
          variant="original"
          contentFit="contain"
          isTemporary={isTemporary}
          isZoomable
        />
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="flex-1 bg-muted"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Gallery
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        windowSize={3}
        gap={16}
        maxScale={4}
        tapOnEdgeToItem={false}
        {...galleryProps}
      />
    </View>
  );
}
