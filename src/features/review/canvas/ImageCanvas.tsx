import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  getMarkerPoint,
  listAnnotations,
  type Annotation,
} from '@/components/annotations/annotations';
import { ZoomableAnnotatedImage } from '@/components/annotations/ZoomableAnnotatedImage';
import { getWorkLabel } from '@/components/projects/displayed-work';
import { WorkNotice } from '@/components/projects/WorkNotice';
import type { Comment, Submission } from '@/services/generated/api';
import type { CommentAnchor } from '../comments/comment-anchor';
import type { ReviewState } from '../use-review-state';
import { CanvasBar } from './CanvasBar';
import { Toolbar } from './Toolbar';

export interface CanvasProps {
  submission: Submission;
  state: ReviewState;
}

function buildDraftAnnotation(anchor: CommentAnchor, comments: Comment[]): Annotation | undefined {
  const point = getMarkerPoint(anchor);
  const number = comments.filter(({ itemId }) => itemId).length + 1;
  return point && { id: 'draft', number, body: '', point, strokes: anchor.strokes ?? [] };
}

export function ImageCanvas({ submission: { comments, items }, state }: CanvasProps): ReactElement {
  const navigation = useNavigation();
  const { item, itemIndex, draft } = state;
  const annotations = listAnnotations(comments, item.id);
  const draftAnnotation = draft.anchor && buildDraftAnnotation(draft.anchor, comments);
  const canAnnotate = !draft.editedComment && !draft.anchor?.parentId;
  const isDrawing = canAnnotate && state.tool === 'pen';

  // On iOS, a stroke that starts at the left edge would otherwise go back.
  useEffect(() => {
    if (!isDrawing) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isDrawing]);

  return (
    <>
      <ZoomableAnnotatedImage
        key={item.id}
        item={item}
        label={getWorkLabel(item, itemIndex)}
        annotations={draftAnnotation ? [...annotations, draftAnnotation] : annotations}
        selectedId={draftAnnotation?.id ?? state.selectedId}
        onSelect={draft.isOpen ? undefined : state.toggleSelection}
        onSwipe={draft.isOpen ? undefined : (step) => state.showItem(itemIndex + step)}
        onTap={({ x, y }) => {
          if (canAnnotate) draft.updateAnchor({ itemId: item.id, xFraction: x, yFraction: y });
        }}
        onDraw={isDrawing ? (stroke) => draft.addStroke(item.id, stroke) : undefined}
      />
      <View className="absolute left-5 right-5 top-2">
        <WorkNotice item={item} />
      </View>
      <CanvasBar state={state} itemCount={items.length}>
        <Toolbar state={state} />
      </CanvasBar>
    </>
  );
}
