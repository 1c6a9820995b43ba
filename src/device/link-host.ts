import type { Ref } from 'react';

export interface LinkHostHandle {
  goBack(): void;
}

export interface LinkPage {
  url: string;
  canGoBack: boolean;
}

/** A browser surface for `http` and `https` pages, which fills its parent. */
export interface LinkHostProps {
  ref?: Ref<LinkHostHandle>;
  url: string;
  /** `fraction` runs from 0 to 1 for each page. */
  onProgress(fraction: number): void;
  onNavigate(page: LinkPage): void;
  /** The surface did not load `url`, which only the phone's browser can show. */
  onUnsupportedUrl(url: string): void;
  onError(): void;
}
