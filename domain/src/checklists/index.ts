export * from './checklistProgress';
export * from './checklistSchemas';
