import type { Ref } from 'react';
import type { ContentModule, Material } from '@/services/generated/api';

// A position is a PDF's page number from 1, a video's second, or a text's fraction from 0 to 1.

export interface MaterialViewHandle {
  seekTo(position: number): void;
}

/** The props of each material type's view, which renders the whole screen. */
export interface MaterialViewProps {
  ref?: Ref<MaterialViewHandle>;
  module: ContentModule;
  material: Material;
  /** Read once, when the view opens. */
  startPosition?: number;
  onPositionChange?(position: number): void;
  /** Opens the module's next material, or returns to the module after the last one. */
  onNext(): void;
}

export function getMaterialIndex(module: ContentModule, material: Material): number {
  return module.materials.findIndex(({ id }) => id === material.id);
}

export function findNextMaterial(module: ContentModule, material: Material): Material | undefined {
  return module.materials[getMaterialIndex(module, material) + 1];
}
