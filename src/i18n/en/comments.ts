export const comments = {
  edits: {
    create: 'Comment on “{{title}}” by {{name}}',
    update: 'Change a comment on “{{title}}” by {{name}}',
    delete: 'Delete a comment on “{{title}}” by {{name}}',
  },
} as const;
