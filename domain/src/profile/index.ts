export * from './avatarSchemas';
export * from './completions';
export * from './teamMembers';
