import { maxBy } from 'es-toolkit/array/maxBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listAnnotations } from '@/components/annotations/annotations';
import { VersionComparison } from '@/components/annotations/VersionComparison';
import { ZoomableAnnotatedImage } from '@/components/annotations/ZoomableAnnotatedImage';
import { getWorkLabel, isPdfItem } from '@/components/projects/displayed-work';
import type { Submission } from '@/services/generated/api';
import { ItemSelector } from './ItemSelector';
import { OpenPdfButton } from './OpenPdfButton';
import type { FeedbackSelection } from './use-feedback-selection';
import { useViewerHeight } from './viewer-layout';

function keepOnlyItem(submission: Submission, index: number): Submission {
  const item = submission.items[index];
  return { ...submission, items: item ? [{ ...item, caption: getWorkLabel(item, index) }] : [] };
}

interface ItemViewerProps {
  selection: FeedbackSelection;
  isInScrollView?: boolean;
}

/** The selected item with its annotations: zoomable, or beside the compared version's. */
export function ItemViewer({ selection, isInScrollView }: ItemViewerProps): ReactElement {
  const { version, visibleVersions, thread, itemIndex, toggleThread, selectItem } = selection;
  const height = useViewerHeight(version.items);
  const [newerVersion, olderVersion] = visibleVersions;
  const item = version.items[itemIndex];
  const markerProps = { selectedId: thread?.root.id, onSelect: toggleThread };
  const selectorProps = {
    submission: maxBy(visibleVersions, ({ items }) => items.length) ?? version,
    selectedIndex: itemIndex,
    onSelect: selectItem,
  };

  if (newerVersion && olderVersion) {
    return (
      <View className="gap-2 px-5 pb-2">
        <VersionComparison
          versions={[keepOnlyItem(olderVersion, itemIndex), keepOnlyItem(newerVersion, itemIndex)]}
          {...markerProps}
        />
        <ItemSelector {...selectorProps} isHorizontal />
      </View>
    );
  }
  return (
    <View className="mb-2 flex-row gap-2 px-5" style={{ height }}>
      {item && (
        <View className="flex-1 overflow-hidden rounded-card">
          <ZoomableAnnotatedImage
            key={item.id}
            item={item}
            label={getWorkLabel(item, itemIndex)}
            annotations={listAnnotations(version.comments, item.id)}
            isInScrollView={isInScrollView}
            onSwipe={(direction) => selectItem(itemIndex + direction)}
            {...markerProps}
          />
          {isPdfItem(item) && (
            <OpenPdfButton
              fileKey={item.fileKey}
              title={getWorkLabel(item, itemIndex)}
              startPageNumber={thread?.root.pageNumber ?? undefined}
            />
          )}
        </View>
      )}
      <ItemSelector {...selectorProps} />
    </View>
  );
}
