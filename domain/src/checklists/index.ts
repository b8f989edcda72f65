export * from './checklistProgress';
export * from './checklistSchemas';
export * from './listChecklistItems';
