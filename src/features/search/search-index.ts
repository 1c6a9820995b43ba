import type { ContentModule, CourseContent, Material, Note } from '@/services/generated/api';
import { extractLessonText } from './lesson-text';
import { foldText } from './text-matching';
import { visitInSlices } from './visit-in-slices';

export interface IndexedText {
  /** The source of the result's passage. */
  text: string;
  /** What a query is matched against. */
  foldedText: string;
}

export type SearchTarget =
  | { kind: 'module'; module: ContentModule; courseTitle: string }
  | { kind: 'material'; module: ContentModule; material: Material; pageNumber?: number }
  | { kind: 'note'; note: Note };

export interface SearchEntry extends IndexedText {
  key: string;
  /** Empty for a PDF's page and a note, which have no title of their own. */
  foldedTitle: string;
  target: SearchTarget;
}

interface IndexSources {
  contents: CourseContent[];
  notes: Note[];
  loadPdfPages(fileKey: string): Promise<IndexedText[]>;
}

function createEntry(key: string, title: string, text: string, target: SearchTarget): SearchEntry {
  return {
    key,
    text,
    target,
    foldedTitle: foldText(title),
    foldedText: foldText(`${title} ${text}`),
  };
}

export async function buildSearchIndex(
  { contents, notes, loadPdfPages }: IndexSources,
  signal: AbortSignal,
): Promise<SearchEntry[]> {
  const entries = contents.flatMap(({ course, modules }) =>
    modules.map((module) =>
      createEntry(module.id, module.title, module.summary, {
        kind: 'module',
        module,
        courseTitle: course.title,
      }),
    ),
  );
  const materialTargets = contents
    .flatMap((content) => content.modules)
    .flatMap((module) =>
      module.materials.map((material) => ({ kind: 'material' as const, module, material })),
    );

  await visitInSlices(
    materialTargets,
    async (target) => {
      const { id, type, title, body, fileKey } = target.material;
      entries.push(createEntry(id, title, body ? extractLessonText(body) : '', target));
      if (type !== 'pdf' || !fileKey) return;

      const pages = await loadPdfPages(fileKey);
      pages.forEach((page, index) => {
        entries.push({
          ...page,
          key: `${id}/${index}`,
          foldedTitle: '',
          target: { ...target, pageNumber: index + 1 },
        });
      });
    },
    signal,
  );

  const courseIds = contents.map((content) => content.course.id);
  for (const note of notes.filter(({ courseId }) => courseIds.includes(courseId))) {
    entries.push(createEntry(note.id, '', note.body, { kind: 'note', note }));
  }
  return entries;
}

/** Returns the entries that hold every term: title matches, then phrase matches, then the others. */
export async function searchEntries(
  entries: SearchEntry[],
  terms: string[],
  signal: AbortSignal,
): Promise<SearchEntry[]> {
  const phrase = terms.join(' ');
  const titleMatches: SearchEntry[] = [];
  const phraseMatches: SearchEntry[] = [];
  const otherMatches: SearchEntry[] = [];
  const hasAllTerms = (foldedText: string): boolean =>
    terms.every((term) => foldedText.includes(term));

  await visitInSlices(
    entries,
    (entry) => {
      if (!hasAllTerms(entry.foldedText)) return;
      if (hasAllTerms(entry.foldedTitle)) titleMatches.push(entry);
      else if (entry.foldedText.includes(phrase)) phraseMatches.push(entry);
      else otherMatches.push(entry);
    },
    signal,
  );
  return titleMatches.concat(phraseMatches, otherMatches);
}
