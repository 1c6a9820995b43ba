import { randomUUID } from 'expo-crypto';
import { useToast } from '@/hooks/use-toast';
import { describeErrorCode } from '@/lib/error-messages';
import { useProfile } from '@/queries/profile/profile';
import { buildComment } from '@/queries/submissions/build-comment';
import type { Comment } from '@/services/generated/api';

export type CommentFields = Pick<Comment, 'body'> & Partial<Comment>;

/** Builds a comment by the user. Without a saved profile, it shows a toast and returns null. */
export function useCommentBuilder(): (fields: CommentFields) => Comment | null {
  const showToast = useToast();
  const author = useProfile().data;
  return (fields) => {
    if (author) return buildComment(author, { id: randomUUID(), ...fields });
    showToast({ message: describeErrorCode('offline') });
    return null;
  };
}
