import type { MaterialViewProps } from '../material-view';

export function PdfMaterial(_props: MaterialViewProps): null {
  return null;
}
