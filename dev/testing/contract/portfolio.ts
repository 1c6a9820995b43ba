import { randomUUID } from 'node:crypto';
import { createProject } from '../../../e2e/support/project-factories';

export function definePortfolioTests(context) {
  const { registerStudent, sendRequest } = context;
  let student, dress, skirt;

  const updatePortfolio = (body) => sendRequest(student, 'PATCH /portfolio', { body });
  const getAsStaff = (path) => sendRequest(context.staff, `GET ${path}`);

  beforeEach(async () => {
    student = await registerStudent();
    const items = [{ artwork: 'wrap-dress', caption: 'Wrap dress' }, { artwork: 'indigo-skirt' }];
    [dress, skirt] = (await createProject(student, { items })).items;
  });

  it('starts private and empty', async () => {
    const { body } = await sendRequest(student, 'GET /portfolio');

    expect(body).toMatchObject({ title: 'My portfolio', visibility: 'private', items: [] });
  });

  it('keeps the order of itemIds', async () => {
    const { body } = await updatePortfolio({ itemIds: [skirt.id, dress.id] });

    expect(body.items).toEqual([skirt, dress]);
  });

  it('ignores a repeated id', async () => {
    const { body } = await updatePortfolio({ itemIds: [skirt.id, dress.id, skirt.id] });

    expect(body.items).toEqual([skirt, dress]);
  });

  it('ignores an unknown id', async () => {
    const { body } = await updatePortfolio({ itemIds: [randomUUID(), dress.id] });

    expect(body.items).toEqual([dress]);
  });

  it.each([
    [{ title: ' ' }, { title: 'required' }],
    [{ itemIds: Array.from({ length: 41 }, () => randomUUID()) }, { itemIds: 'too_big' }],
  ])('refuses invalid input %#', async (changes, expectedErrors) => {
    const { body } = await updatePortfolio(changes);

    expect(body.fieldErrors).toEqual(expectedErrors);
  });

  it('removes a deleted item', async () => {
    await updatePortfolio({ itemIds: [dress.id, skirt.id] });

    await sendRequest(student, `DELETE /items/${dress.id}`);

    expect((await sendRequest(student, 'GET /portfolio')).body.itemIds).toEqual([skirt.id]);
  });

  it('exports a PDF', async () => {
    await updatePortfolio({ itemIds: [dress.id] });

    const { headers, body } = await sendRequest(student, 'GET /portfolio/export');

    expect(headers['content-type']).toBe('application/pdf');
    expect(body.slice(0, 8)).toBe('%PDF-1.7');
  });

  it('refuses to export an empty portfolio', async () => {
    const { body } = await sendRequest(student, 'GET /portfolio/export');

    expect(body.code).toBe('portfolio_empty');
  });

  it('shows staff only the selected items of a shared portfolio', async () => {
    await updatePortfolio({ itemIds: [dress.id], visibility: 'institute' });
    const { projectId, order, ...expectedItem } = dress;

    expect((await getAsStaff(`/portfolios?q=${student.user.email}`)).body.items).toMatchObject([
      { owner: { fullName: 'Asha Verma' }, previewItems: [expectedItem] },
    ]);
    expect((await getAsStaff(`/portfolios/${student.user.id}`)).body.items).toEqual([expectedItem]);
    expect((await getAsStaff(`/files/${dress.fileKey}`)).status).toBe(200);
    expect((await getAsStaff(`/files/${skirt.fileKey}`)).status).toBe(404);
  });

  it('hides a private portfolio and its files from staff', async () => {
    await updatePortfolio({ itemIds: [dress.id] });

    expect((await getAsStaff(`/portfolios?q=${student.user.email}`)).body.items).toEqual([]);
    expect((await getAsStaff(`/portfolios/${student.user.id}`)).status).toBe(404);
    expect((await getAsStaff(`/files/${dress.fileKey}`)).status).toBe(404);
  });
}
