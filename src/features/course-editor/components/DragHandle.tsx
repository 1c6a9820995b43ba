import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '@/components/ui/Icon';

interface DragHandleProps {
  title: string;
  index: number;
  itemCount: number;
  onMove(targetIndex: number): void;
}

/** Starts a drag. A screen reader moves the item with its actions instead. */
export function DragHandle({ title, index, itemCount, onMove }: DragHandleProps): ReactElement {
  const { t } = useTranslation();
  const actions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('staff.reorder.moveUp') }] : []),
    ...(index < itemCount - 1 ? [{ name: 'moveDown', label: t('staff.reorder.moveDown') }] : []),
  ];

  function moveItem({ nativeEvent }: AccessibilityActionEvent): void {
    const targetIndex = nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1;
    onMove(targetIndex);
    AccessibilityInfo.announceForAccessibility(
      t('staff.reorder.moved', { position: targetIndex + 1, itemCount }),
    );
  }

  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={t('staff.reorder.label', { title })}
        accessibilityActions={actions}
        onAccessibilityAction={moveItem}
        className="h-11 w-11 items-center justify-center"
      >
        <Icon icon={GripVertical} color="muted-foreground" />
      </View>
    </Sortable.Handle>
  );
}
