import type { ContentModule, Material } from '@/services/generated/api';

/** The props of each material type's view, which renders the whole screen. */
export interface MaterialViewProps {
  module: ContentModule;
  material: Material;
  /** Opens the module's next material, or returns to the module after the last one. */
  onNext(): void;
}
