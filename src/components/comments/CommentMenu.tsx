import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Comment } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { ActionSheet } from '../ui/ActionSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { EditCommentForm, getEditDraftId } from './EditCommentForm';
import type { CommentActions } from './use-comment-actions';

interface CommentMenuProps {
  comment: Comment;
  actions: CommentActions;
  /** Replaces the editing sheet, for a screen whose image it would cover. */
  onEdit?(): void;
}

/** The button and sheets that edit or delete a comment. Renders nothing for another author's. */
export function CommentMenu({ comment, actions, onEdit }: CommentMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const { account, drafts } = useSession();
  const [mode, setMode] = useState<'actions' | 'edit' | 'delete' | null>(null);
  const closeMenu = (): void => setMode(null);
  if (comment.authorId !== account?.id) return null;

  async function confirmDeletion(): Promise<void> {
    closeMenu();
    if (await actions.removeComment(comment))
      await drafts.removeRecords([getEditDraftId(comment.id)]);
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label={t('comments.options')}
        onPress={() => setMode('actions')}
      />
      <ActionSheet
        isOpen={mode === 'actions'}
        onClose={closeMenu}
        title={t('comments.options')}
        actions={[
          { label: t('comments.edit'), icon: Pencil, onPress: onEdit ?? (() => setMode('edit')) },
          {
            label: t('comments.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setMode('delete'),
          },
        ]}
      />
      <Sheet isOpen={mode === 'edit'} onClose={closeMenu} title={t('comments.edit')}>
        <EditCommentForm comment={comment} actions={actions} onSaved={closeMenu} />
      </Sheet>
      <ConfirmSheet
        isOpen={mode === 'delete'}
        onClose={closeMenu}
        title={t('comments.deleteTitle')}
        description={t('comments.deleteDescription')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
