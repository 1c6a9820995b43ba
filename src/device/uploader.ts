export interface UploadRequest {
  url: string;
  /** Relative to the app's storage. */
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `sentFraction` refers to the body of this request. */
  onProgress(sentFraction: number): void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** Each method resolves for any HTTP status, and rejects when no response arrives. */
export interface Uploader {
  /** Sends the whole file in a POST, as the multipart field `file`. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
  /** Sends `length` bytes from `offset` as the body of a PATCH. */
  uploadChunk(request: UploadRequest & { offset: number; length: number }): Promise<UploadResponse>;
}
