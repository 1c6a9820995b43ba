import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Link from 'lucide-react-native/icons/link';
import Play from 'lucide-react-native/icons/play';
import Type from 'lucide-react-native/icons/type';
import { memo, type ReactElement } from 'react';
import { IconTile } from './ui/IconTile';

const TILE_PROPS = {
  pdf: { icon: FileText, tone: 'fashion' },
  video: { icon: Play, tone: 'interior' },
  link: { icon: Link, tone: 'warning' },
  text: { icon: Type, tone: 'primary' },
  submission: { icon: Images, tone: 'primary' },
} as const;

export const MaterialIcon = memo(function MaterialIcon({
  type,
}: {
  type: keyof typeof TILE_PROPS;
}): ReactElement {
  return <IconTile {...TILE_PROPS[type]} />;
});
