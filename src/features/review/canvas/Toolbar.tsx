import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PrimaryGradient } from '@/components/ui/PrimaryGradient';
import { SpringPressable } from '@/components/ui/SpringPressable';
import type { ReviewState, Tool } from '../use-review-state';

const TOOLS = [
  { name: 'marker', icon: MapPin },
  { name: 'pen', icon: PenLine },
] as const;

export function Toolbar({ state: { tool, setTool, draft } }: { state: ReviewState }): ReactElement {
  const { t } = useTranslation();

  function chooseTool(name: Tool): void {
    // The keyboard takes the space that drawing needs.
    if (name === 'pen') Keyboard.dismiss();
    setTool(name);
  }

  return (
    <>
      {TOOLS.map(({ name, icon }) => (
        <SpringPressable
          key={name}
          isRepeatable
          role="radio"
          aria-label={t(`review.tools.${name}`)}
          aria-checked={name === tool}
          onPress={() => chooseTool(name)}
          surfaceClassName="h-11 w-11 items-center justify-center rounded-full"
        >
          {name === tool && <PrimaryGradient />}
          <Icon icon={icon} color={name === tool ? 'primary-foreground' : 'foreground'} />
        </SpringPressable>
      ))}
      <IconButton
        variant="plain"
        icon={Undo2}
        label={t('review.tools.undo')}
        isDisabled={!draft.anchor?.itemId}
        onPress={draft.undoAnnotation}
      />
    </>
  );
}
