import { screen, waitFor } from '@testing-library/react-native';
import { createTestCourse, createTestEnrollment, createTestStudent } from './factories';
import { createTestApi } from './fakes';
import { renderApp } from './render-app';

/** Starts the app on an enrolled student's module that has `materials`. */
export async function renderModuleWithMaterials(materials, api = createTestApi()) {
  const student = createTestStudent(api);
  const course = createTestCourse(api, { modules: [{ title: 'Working on the bias', materials }] });
  createTestEnrollment(api, { student, course });
  const [module] = course.modules;
  const route = { name: 'Module', params: { courseId: course.id, moduleId: module.id } };
  const app = await renderApp({ api, user: student, route });
  await screen.findByText(module.materials[0].title);

  /** Opens the first material, unless `params` names another. */
  async function openMaterial({ materialId = module.materials[0].id, ...params } = {}) {
    await app.openScreen('Material', { courseId: course.id, materialId, ...params });
    if (module.materials.some(({ id, type }) => id === materialId && type === 'text'))
      await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
  }
  return { ...app, student, module, openMaterial };
}

/** Starts the app on the first of `materials`. */
export async function renderMaterial(...materials) {
  const app = await renderModuleWithMaterials(materials);
  await app.openMaterial();
  return app;
}
