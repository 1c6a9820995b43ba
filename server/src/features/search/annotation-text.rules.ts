/** The fields of a pdf.js annotation that decide which text it shows. */
export interface PdfAnnotation {
  fieldType?: string;
  fieldValue?: string | string[] | null;
  options?: { exportValue: string; displayValue: string }[];
  subtype?: string;
  contentsObj?: { str: string };
  hidden?: boolean;
}

/** Returns the text that a form field or a typed comment shows on its page. */
export function getAnnotationText(annotation: PdfAnnotation): string {
  const { subtype, contentsObj, fieldType, fieldValue, options = [], hidden } = annotation;
  if (subtype === 'FreeText') return contentsObj?.str ?? '';
  const isTextOrChoiceField = fieldType === 'Tx' || fieldType === 'Ch';
  if (!isTextOrChoiceField || hidden) return '';
  return [fieldValue ?? []]
    .flat()
    .map((value) => options.find((option) => option.exportValue === value)?.displayValue ?? value)
    .join('\n');
}
