import { addDays } from 'date-fns/addDays';
import { formatCalendarDate } from '@/lib/dates';
import { getPhoneTimeZone } from '@/lib/time-zone';
import { readData } from '@/services/api-client';
import type { CourseDetail, Module } from '@/services/generated/api';
import type { ApiUser } from '../api-user';
import { createMaterialRequest } from './create-material-request';
import { readMarkdown } from './read-markdown';
import type { CourseSeed, MilestoneSeed, ModuleSeed } from './seed-types';
import { getAssetKey, type AssetKeys } from './upload-assets';

async function seedMilestone(
  staff: ApiUser,
  assetKeys: AssetKeys,
  courseId: string,
  { instructionsFile, ...fields }: MilestoneSeed,
): Promise<void> {
  const instructions = instructionsFile && (await readMarkdown(assetKeys, instructionsFile));
  await staff.api.POST('/courses/{id}/milestones', {
    params: { path: { id: courseId } },
    body: { instructions, ...fields },
  });
}

async function seedModule(
  staff: ApiUser,
  assetKeys: AssetKeys,
  courseId: string,
  { materials = [], milestone, ...body }: ModuleSeed,
): Promise<Module> {
  const params = { path: { id: courseId } };
  const module = await readData(staff.api.POST('/courses/{id}/modules', { params, body }));
  for (const material of materials) {
    await staff.api.POST('/modules/{id}/materials', {
      params: { path: { id: module.id } },
      body: await createMaterialRequest(assetKeys, material),
    });
  }
  if (milestone) {
    await seedMilestone(staff, assetKeys, courseId, { ...milestone, moduleId: module.id });
  }
  return module;
}

export async function seedCourse(
  staff: ApiUser,
  assetKeys: AssetKeys,
  { coverFile, intakeOffsetDays, modules: moduleSeeds, milestones = [], ...fields }: CourseSeed,
): Promise<CourseDetail> {
  const coverKey = getAssetKey(assetKeys, coverFile);
  const intakeDate = formatCalendarDate(addDays(new Date(), intakeOffsetDays));
  const course = await readData(
    staff.api.POST('/courses', {
      body: { ...fields, coverKey, intakeDate, timeZone: getPhoneTimeZone() },
    }),
  );

  const modules: Module[] = [];
  for (const moduleSeed of moduleSeeds)
    modules.push(await seedModule(staff, assetKeys, course.id, moduleSeed));
  for (const milestone of milestones) await seedMilestone(staff, assetKeys, course.id, milestone);
  return { ...course, modules, tutors: [staff.user] };
}
