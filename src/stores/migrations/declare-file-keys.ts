import { defineRecordMigration } from './migration';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Version 1 kept an upload whose key appeared anywhere in a record, so every UUID is declared. */
function declareFileKeys({ id, ...content }: { id: string }): object {
  return { id, ...content, fileKeys: JSON.stringify(content).match(UUID_PATTERN) ?? [] };
}

export const declareDraftFileKeys = defineRecordMigration('drafts', declareFileKeys);
export const declarePreferenceFileKeys = defineRecordMigration('preferences', declareFileKeys);
