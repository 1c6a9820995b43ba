interface UploadRequest {
  url: string;
  /** Relative to the app's storage. The file is sent as the multipart field `file`. */
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(sentFraction: number): void;
}

export interface Uploader {
  /** Resolves for any HTTP status, and rejects when no response arrives. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
}
