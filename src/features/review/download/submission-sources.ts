import { isPdfItem } from '@/components/projects/displayed-work';
import { joinDetails } from '@/lib/join-details';
import type { Asset } from '@/offline/downloads/asset';
import type { DownloadSource } from '@/offline/downloads/download';
import type { Submission, SubmissionItem } from '@/services/generated/api';

function listThumbnails({ items }: Submission): Asset[] {
  return (
    items
      // The server has no thumbnail of a PDF that it could not render.
      .filter((item) => !isPdfItem(item) || item.thumbhash)
      .map(({ fileKey }) => ({ kind: 'variant', fileKey, variant: 'thumbnail', sizeBytes: 0 }))
  );
}

/** Only a transfer reads `md5`, and it starts from a server response, which always has one. */
function createOriginalAsset({ fileKey, sizeBytes, mime, md5 = '' }: SubmissionItem): Asset {
  return { kind: 'original', fileKey, sizeBytes, mime, md5 };
}

/** Each of `ids` whole, with the thumbnails of its earlier versions for comparison. */
export function listSubmissionSources(submissions: Submission[], ids: string[]): DownloadSource[] {
  return submissions
    .filter(({ id }) => ids.includes(id))
    .map(
      ({ id, courseId, milestoneId, milestoneTitle, studentId, studentName, version, items }) => {
        const versions = submissions.filter(
          (other) => other.studentId === studentId && other.version <= version,
        );
        return {
          id,
          courseId,
          moduleId: milestoneId,
          title: joinDetails([studentName, milestoneTitle]),
          type: 'submission',
          file: null,
          assets: [...versions.flatMap(listThumbnails), ...items.map(createOriginalAsset)],
        };
      },
    );
}
