export const DEFERRED_RESULT_KEY_SCRIPT = `
  -- A result is inserted before any scope is locked. Checking its key then would lock the user's row out of order.
  alter table "mutationResults" alter constraint "mutationResults_userId_fkey" deferrable initially deferred;
`;
