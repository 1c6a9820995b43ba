import type { ContentModule, Material } from '@/services/generated/api';

export interface MaterialDownloadProps {
  courseId: string;
  material: Material;
}

export interface ModuleDownloadProps {
  courseId: string;
  module: ContentModule;
}
