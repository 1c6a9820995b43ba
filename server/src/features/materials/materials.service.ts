import { eq } from 'drizzle-orm';
import { createRecordOnce } from '../../db/create-record-once.ts';
import type { Transaction } from '../../db/database.ts';
import { materials } from '../../db/schema/courses.ts';
import { files } from '../../db/schema/files.ts';
import { questions } from '../../db/schema/questions.ts';
import { materialPositions, notes } from '../../db/schema/study.ts';
import { buildNextOrder } from '../../db/values.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import type { DeleteRequest } from '../../http/conflict.schemas.ts';
import { checkExpectedValues } from '../../http/conflicts.ts';
import type { CreateResult } from '../../http/responders.ts';
import { lockFiles, releaseFiles } from '../files/file-references.service.ts';
import { lockModule } from '../modules/modules.service.ts';
import { readMaterialVersions, recordMaterialChanges } from '../notifications/material-changes.ts';
import { reorderSiblings } from '../ordering/reorder-siblings.ts';
import { getPositionSource } from '../positions/positions.rules.ts';
import { attachMaterialFiles, replaceMaterialImages } from './material-files.service.ts';
import { materialColumns } from './materials.columns.ts';
import {
  findMaterialSourceError,
  getSourceFileKeys,
  mergeMaterialSource,
  type MaterialSource,
} from './materials.rules.ts';
import {
  updateMaterialSchema,
  type CreateMaterialRequest,
  type Material,
  type UpdateMaterialRequest,
} from './materials.schemas.ts';
import { attachVideoFiles, getVideoFileKeys, mergeVideoFields } from './video-fields.ts';

async function findMaterial(transaction: Transaction, id: string): Promise<Material | undefined> {
  const [material] = await transaction
    .select(materialColumns)
    .from(materials)
    .leftJoin(files, eq(files.key, materials.fileKey))
    .where(eq(materials.id, id));
  return material;
}

async function getMaterial(transaction: Transaction, id: string): Promise<Material> {
  return requireRecord(await findMaterial(transaction, id), 'material', id);
}

async function lockMaterial(
  transaction: Transaction,
  id: string,
): Promise<{ material: Material; courseId: string }> {
  const { moduleId } = await getMaterial(transaction, id);
  const { courseId } = await lockModule(transaction, moduleId);
  // The material can change during the lock wait.
  return { material: await getMaterial(transaction, id), courseId };
}

function assertValidSource(type: Material['type'], source: Partial<MaterialSource>): void {
  const error = findMaterialSourceError(type, source);
  if (error) throw new ApiError('invalid_input', error.message, { fieldErrors: error.fieldErrors });
}

/** Updates the copy of a material's title that each of its notes and questions holds. */
async function updateTitleCopies(
  transaction: Transaction,
  materialId: string,
  materialTitle: string,
): Promise<void> {
  await transaction.update(notes).set({ materialTitle }).where(eq(notes.materialId, materialId));
  await transaction
    .update(questions)
    .set({ materialTitle })
    .where(eq(questions.materialId, materialId));
}

async function resetMaterialPositions(
  transaction: Transaction,
  id: string,
  sourceReplacedAt: Date,
): Promise<void> {
  // Waits for the `savePosition` transactions that have read the previous source.
  await transaction
    .select({ id: materials.id })
    .from(materials)
    .where(eq(materials.id, id))
    .for('update');
  await transaction.update(materials).set({ sourceReplacedAt }).where(eq(materials.id, id));
  await transaction.delete(materialPositions).where(eq(materialPositions.materialId, id));
}

export function createMaterial(
  { database, clock }: Dependencies,
  userId: string,
  moduleId: string,
  { id, type, title, chapters, captionsKey, posterKey, ...source }: CreateMaterialRequest,
): Promise<CreateResult<Material>> {
  assertValidSource(type, source);
  const videoFields = mergeVideoFields(type, {}, { chapters, captionsKey, posterKey });
  return createRecordOnce(database, {
    id,
    findRecord: findMaterial,
    matchesRequest: (material) => material.moduleId === moduleId,
    async insertRecord(transaction, materialId) {
      const { courseId } = await lockModule(transaction, moduleId);
      const fileKeys = getSourceFileKeys(source);
      await lockFiles(transaction, [...fileKeys, ...getVideoFileKeys(videoFields)]);
      await attachMaterialFiles(transaction, { userId, type, fileKeys });
      await attachVideoFiles(transaction, userId, videoFields);
      const order = buildNextOrder(materials.order, eq(materials.moduleId, moduleId));
      await transaction
        .insert(materials)
        .values({ ...source, ...videoFields, id: materialId, moduleId, order, type, title });
      if (source.body) await replaceMaterialImages(transaction, materialId, source.body);
      const newVersions = await readMaterialVersions(transaction, [materialId]);
      const context = { actorId: userId, courseId, createdAt: clock.now() };
      await recordMaterialChanges(transaction, context, { newVersions });
      return getMaterial(transaction, materialId);
    },
  });
}

export function updateMaterial(
  { database, clock }: Dependencies,
  userId: string,
  id: string,
  request: UpdateMaterialRequest,
): Promise<Material> {
  return database.transaction(async (transaction) => {
    const { material, courseId } = await lockMaterial(transaction, id);
    const changes = checkExpectedValues(material, request, updateMaterialSchema);
    const { type = material.type, title } = changes;
    const source = mergeMaterialSource(material, changes);
    assertValidSource(type, source);
    const isReplaced = getPositionSource(source) !== getPositionSource(material);
    // A poster is a frame of the previous video. Chapters and captions are a tutor's work, and stay.
    const posterKey = isReplaced ? null : material.posterKey;
    const videoFields = mergeVideoFields(type, { ...material, posterKey }, changes);

    const oldFileKeys = getSourceFileKeys(material);
    const uncheckedFileKeys = getSourceFileKeys(source).filter(
      (fileKey) => type !== material.type || !oldFileKeys.includes(fileKey),
    );
    const videoFileKeys = [material, videoFields].flatMap(getVideoFileKeys);
    await lockFiles(transaction, [...oldFileKeys, ...uncheckedFileKeys, ...videoFileKeys]);
    await attachMaterialFiles(transaction, { userId, type, fileKeys: uncheckedFileKeys });
    await attachVideoFiles(transaction, userId, changes);
    const oldVersions = await readMaterialVersions(transaction, [id]);
    await transaction
      .update(materials)
      .set({ ...source, ...videoFields, type, title })
      .where(eq(materials.id, id));
    if (title) await updateTitleCopies(transaction, id, title);
    if (source.body !== material.body) {
      await replaceMaterialImages(transaction, id, source.body ?? '');
    }
    if (isReplaced) await resetMaterialPositions(transaction, id, clock.now());
    await releaseFiles(transaction, [...oldFileKeys, ...videoFileKeys]);

    const newVersions = await readMaterialVersions(transaction, [id]);
    const context = { actorId: userId, courseId, createdAt: clock.now() };
    await recordMaterialChanges(transaction, context, { oldVersions, newVersions });
    return getMaterial(transaction, id);
  });
}

export function deleteMaterial(
  { database, clock }: Dependencies,
  userId: string,
  id: string,
  request: DeleteRequest,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const { material, courseId } = await lockMaterial(transaction, id);
    checkExpectedValues(material, request, updateMaterialSchema);
    const oldVersions = await readMaterialVersions(transaction, [id]);
    await transaction.delete(materials).where(eq(materials.id, id));
    await releaseFiles(transaction, [
      ...getSourceFileKeys(material),
      ...getVideoFileKeys(material),
    ]);
    const context = { actorId: userId, courseId, createdAt: clock.now() };
    await recordMaterialChanges(transaction, context, { oldVersions });
  });
}

export function reorderMaterials(
  { database }: Dependencies,
  moduleId: string,
  ids: string[],
): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockModule(transaction, moduleId);
    await reorderSiblings(transaction, materials, eq(materials.moduleId, moduleId), ids);
  });
}
