/** Upright photos with the ids '1', '2' and so on. */
export function createLayoutItems(count, values = {}) {
  const photo = { caption: null, width: 1600, height: 2000, pageCount: null };
  return Array.from({ length: count }, (_, index) => ({
    ...photo,
    id: String(index + 1),
    ...values,
  }));
}

export function createLayoutContent(values) {
  return {
    title: 'Cloth and Climate',
    fullName: 'Asha Verma',
    programmeInterest: 'fashion',
    year: 2027,
    theme: 'editorial',
    orientation: 'landscape',
    coverItemId: null,
    bio: null,
    contactEmail: null,
    contactPhone: null,
    contactUrl: null,
    sections: [],
    items: createLayoutItems(1),
    itemSettings: [],
    ...values,
  };
}

export function listImages({ elements }) {
  return elements.filter(({ type }) => type === 'image');
}
