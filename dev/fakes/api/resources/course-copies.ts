import { Created, defineRoute } from '../define-route';
import { formatCourse } from './courses';

export const courseCopyRoutes = [
  defineRoute('POST /courses/{id}/duplicate', (database, { params, body }) => {
    const { courses, materials, milestones, modules } = database;
    const storedCopy = courses.findRow({ id: body.id });
    if (storedCopy) return formatCourse(database, storedCopy);

    const { id: sourceId, ...source } = courses.getRow(params.id);
    const copy = courses.insertRow({ ...source, ...body, published: false });
    const copiedModuleIds = new Map<string | null, string>();
    for (const { id, ...module } of modules.listRows({ courseId: sourceId })) {
      const moduleId = modules.insertRow({ ...module, courseId: copy.id }).id;
      copiedModuleIds.set(id, moduleId);
      for (const material of materials.listRows({ moduleId: id }))
        materials.insertRow({ ...material, id: undefined, moduleId });
    }
    for (const milestone of milestones.listRows({ courseId: sourceId })) {
      const moduleId = copiedModuleIds.get(milestone.moduleId) ?? null;
      milestones.insertRow({ ...milestone, id: undefined, courseId: copy.id, moduleId });
    }
    return new Created(formatCourse(database, copy));
  }),
];
