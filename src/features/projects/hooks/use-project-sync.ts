import { useEffect, useRef } from 'react';
import { useSession } from '@/providers/session-context';
import { removeSavedFile, useFilePrefetch } from '@/queries/files';
import { useProjects } from '@/queries/projects';

/** Keeps the thumbnails of the student's work saved, and removes the files of deleted items. */
export function useProjectSync(): void {
  const session = useSession();
  const projects = useProjects().data;
  const previousKeysRef = useRef(new Set<string>());

  const items = projects?.flatMap((project) => project.items) ?? [];
  useFilePrefetch(items.map(({ fileKey }) => ({ fileKey, variant: 'thumbnail' })));

  useEffect(() => {
    if (!projects) return;
    const fileKeys = new Set(
      projects.flatMap((project) => project.items.map((item) => item.fileKey)),
    );
    for (const fileKey of previousKeysRef.current) {
      if (!fileKeys.has(fileKey)) removeSavedFile(session, fileKey).catch(console.warn);
    }
    previousKeysRef.current = fileKeys;
  }, [session, projects]);
}
