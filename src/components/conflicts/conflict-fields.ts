import { t } from 'i18next';
import { formatChapterText } from '@/domain/chapter-text';
import { conflicts } from '@/i18n/en/conflicts';
import { formatDate } from '@/lib/dates';
import type {
  Level,
  PortfolioOrientation,
  PortfolioTheme,
  ProgrammeInterest,
  ProjectStatus,
} from '@/services/generated/api';

const SINGLE_LINE_FIELDS = [
  'title',
  'label',
  'fullName',
  'phone',
  'url',
  'contactEmail',
  'contactPhone',
  'contactUrl',
];
const MULTILINE_FIELDS = [
  'body',
  'description',
  'summary',
  'bio',
  'caption',
  'remarks',
  'instructions',
];

/** For the fields whose stored value is not what the user reads. */
const FORMATTERS_BY_FIELD: Record<string, (value: never) => string> = {
  discipline: (value: ProgrammeInterest) => t(`common.discipline.${value}`),
  programmeInterest: (value: ProgrammeInterest) => t(`common.discipline.${value}`),
  level: (value: Level) => t(`common.level.${value}`),
  status: (value: ProjectStatus) => t(`projects.status.${value}`),
  intakeDate: formatDate,
  chapters: formatChapterText,
  theme: (value: PortfolioTheme) => t(`portfolio.themes.${value}`),
  orientation: (value: PortfolioOrientation) => t(`portfolio.orientations.${value}`),
  pageNumbers: (value: number[]) => value.join(', '),
};

export function isMultilineField(field: string): boolean {
  return MULTILINE_FIELDS.includes(field);
}

export function isTextField(field: string): boolean {
  return isMultilineField(field) || SINGLE_LINE_FIELDS.includes(field);
}

/** Only a crop changes the `fileKey` of a work item, whose payload has a `projectId`. */
export function isCropField(field: string, payload: unknown): boolean {
  return field === 'fileKey' && (payload as { projectId?: string }).projectId !== undefined;
}

export function getFieldLabel(field: string, payload: unknown): string {
  if (isCropField(field, payload)) return t('conflicts.fields.photoKey');
  return field in conflicts.fields
    ? t(`conflicts.fields.${field as keyof typeof conflicts.fields}`)
    : t('conflicts.unknownField');
}

export function formatFieldValue(field: string, value: unknown): string {
  if (value === null || value === '') return t('conflicts.emptyValue');
  if (typeof value === 'boolean') return t(value ? 'conflicts.yes' : 'conflicts.no');
  return FORMATTERS_BY_FIELD[field]?.(value as never) ?? String(value);
}
