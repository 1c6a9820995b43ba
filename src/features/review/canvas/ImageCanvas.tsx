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
import { useBackButton } from '@/components/ui/use-back-button';
import type { Comment } from '@/services/generated/api';
import type { CommentAnchor } from '../comments/comment-anchor';
import { CanvasFrame, type CanvasProps } from './CanvasFrame';
import { Toolbar } from './Toolbar';
import { ToolHint } from './ToolHint';

function buildDraftAnnotation(anchor: CommentAnchor, comments: Comment[]): Annotation | undefined {
  const point = getMarkerPoint(anchor);
  const number = comments.filter(({ itemId }) => itemId).length + 1;
  return point && { id: 'draft', number, body: '', point, strokes: anchor.strokes ?? [] };
}

export function ImageCanvas({ submission, state }: CanvasProps): ReactElement {
  const { comments } = submission;
  const navigation = useNavigation();
  const { item, itemIndex, draft } = state;
  const annotations = listAnnotations(comments, item.id);
  const draftAnnotation = draft.anchor && buildDraftAnnotation(draft.anchor, comments);
  const canAnnotate = !draft.editedComment && !draft.anchor?.parentId;
  const isDrawing = canAnnotate && state.tool === 'pen';

  // A stroke from the screen's edge is also the back gesture, which only iOS can disable.
  useBackButton(isDrawing, () => state.setTool('marker'));
  useEffect(() => {
    if (!isDrawing) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isDrawing]);

  return (
    <CanvasFrame submission={submission} state={state} tools={<Toolbar state={state} />}>
      <ZoomableAnnotatedImage
        key={item.id}
        item={item}
        label={getWorkLabel(item, itemIndex)}
        annotations={draftAnnotation ? [...annotations, draftAnnotation] : annotations}
        selectedId={draftAnnotation?.id ?? state.selectedId}
        onSelect={draft.isOpen ? undefined : state.toggleSelection}
        onSwipe={draft.isOpen ? undefined : (direction) => state.showItem(itemIndex + direction)}
        onTap={({ x, y }) => {
          if (canAnnotate) draft.updateAnchor({ itemId: item.id, xFraction: x, yFraction: y });
        }}
        onDraw={isDrawing ? (stroke) => draft.addStroke(item.id, stroke) : undefined}
        className="overflow-visible bg-transparent"
      />
      <View className="absolute left-2 right-2 top-2">
        <WorkNotice item={item} />
      </View>
      {comments.length === 0 && !draft.isOpen && <ToolHint tool={state.tool} />}
    </CanvasFrame>
  );
}
