export * from './completions';
export * from './teamMembers';
