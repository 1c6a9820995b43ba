import type { Ref } from 'react';
import type { ContentModule, Material } from '@/services/generated/api';
import type { PositionStore } from './positions/use-position-tracker';

export interface MaterialViewHandle {
  seekTo(position: number): void;
}

/** The open material, as its note controls need it. */
export interface NoteTarget extends MaterialViewHandle {
  courseId: string;
  material: Material;
  positionStore: PositionStore;
}

/** The props of each material type's view, which renders the whole screen. */
export interface MaterialViewProps {
  ref?: Ref<MaterialViewHandle>;
  module: ContentModule;
  material: Material;
  /** Read once, when the view opens. */
  startPosition?: number;
  /** Opens a PDF's find with this text. */
  startQuery?: string;
  /** Null for staff, who take no notes. */
  noteTarget: NoteTarget | null;
  onPositionChange(position: number): void;
  /** Call before seeking to a search result, so that `position` is not saved. */
  onLookup(position: number): void;
  /** Call before jumping to a chosen page, so that `position` does not finish the PDF. */
  onJump(position: number): void;
  /** Finishes a material whose length is unknown: a YouTube video or a link. */
  onEnd(): void;
  /** Opens the module's next material, or returns to the module after the last one. */
  onNext(): void;
}

export function getMaterialIndex(module: ContentModule, material: Material): number {
  return module.materials.findIndex(({ id }) => id === material.id);
}

export function findNextMaterial(module: ContentModule, material: Material): Material | undefined {
  return module.materials[getMaterialIndex(module, material) + 1];
}
