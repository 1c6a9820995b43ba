/** The gzipped pdf.js worker as a data URL. Defined by build.ts. */
declare const COMPRESSED_WORKER_URL: string;

declare module 'pdfjs-dist/*.pfb' {
  const bytes: Uint8Array;
  export default bytes;
}

declare module 'pdfjs-dist/*.svg' {
  const dataUrl: string;
  export default dataUrl;
}
