// The package's declarations omit file extensions, which `NodeNext` resolution requires.
declare module 'media-captions' {
  interface VTTCue {
    startTime: number;
    endTime: number;
    text: string;
  }

  export function parseText(text: string): Promise<{ cues: VTTCue[] }>;
  export function parseVTTTimestamp(timestamp: string): number | null;
  /** Only a text node has `data`. */
  export function tokenizeVTTCue(cue: Pick<VTTCue, 'text'>): { data?: string }[];
}
