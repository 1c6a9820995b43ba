import Bookmark from 'lucide-react-native/icons/bookmark';
import FileText from 'lucide-react-native/icons/file-text';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { describeNoteAnchor, type NoteAnchor } from '@/domain/note-anchor';
import { Badge } from '../ui/Badge';

interface NoteAnchorBadgeProps {
  anchor: NoteAnchor;
  tone?: 'primary' | 'neutral';
}

export function NoteAnchorBadge({
  anchor,
  tone = 'primary',
}: NoteAnchorBadgeProps): ReactElement | null {
  const label = describeNoteAnchor(anchor);
  if (!label) return null;
  const documentIcon = anchor.pageNumber === null ? Bookmark : FileText;
  const icon = anchor.timeSeconds === null ? documentIcon : Play;
  return <Badge tone={tone} icon={icon} label={label} className="self-center" />;
}
