import { definePayloadMigration } from './migration';

type Payload = Record<string, unknown>;

const keepPayload = (payload: Payload): Payload => payload;

const CONVERTERS_BY_TYPE: Record<string, (payload: Payload) => Payload> = {
  updateCourse: keepPayload,
  updateGrade: keepPayload,
  updateMilestone: keepPayload,
  updateModule: keepPayload,
  updateProject: keepPayload,
  renameMaterial: (payload) => ({ ...payload, changes: { title: payload.title } }),
  replaceMaterialSource: ({ source, ...payload }) => ({ ...payload, changes: source }),
  setCourseCover: ({ coverKey, ...payload }) => ({ ...payload, changes: { coverKey } }),
  setPortfolioItems: (changes) => ({ changes }),
  setPortfolioVisibility: (changes) => ({ changes }),
  setProfilePhoto: (changes) => ({ changes }),
  setWorkItemCaption: ({ caption, ...payload }) => ({ ...payload, changes: { caption } }),
  updateNote: ({ body, ...payload }) => ({ ...payload, changes: { body } }),
  updatePortfolioDetails: (changes) => ({ changes }),
  updateProfile: (changes) => ({ changes }),
};

/** Version 1 did not store the values that the user saw, so its updates stay unconditional. */
export const addExpectedValues = Object.entries(CONVERTERS_BY_TYPE).map(([type, convertPayload]) =>
  definePayloadMigration<Payload>(type, (payload) => ({
    ...convertPayload(payload),
    expectedValues: {},
  })),
);
