export type PdfHostProps = object;
