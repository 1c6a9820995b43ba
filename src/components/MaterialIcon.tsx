import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import Play from 'lucide-react-native/icons/play';
import Type from 'lucide-react-native/icons/type';
import { memo, type ReactElement } from 'react';
import type { MaterialType } from '@/services/generated/api';
import { IconTile } from './ui/IconTile';

const TILE_PROPS = {
  pdf: { icon: FileText, tone: 'fashion' },
  video: { icon: Play, tone: 'interior' },
  link: { icon: Link, tone: 'warning' },
  text: { icon: Type, tone: 'primary' },
} as const;

export const MaterialIcon = memo(function MaterialIcon({
  type,
}: {
  type: MaterialType;
}): ReactElement {
  return <IconTile {...TILE_PROPS[type]} />;
});
