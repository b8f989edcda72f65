export const TOMBSTONE_CHECK_SCRIPT = `
  -- Fails in PostgreSQL, so that the commit can be sent before the result of an insert is known.
  create function assert_no_tombstone(collection_name text, ids uuid[]) returns boolean language plpgsql stable as $$
  begin
    if exists (select from tombstones where id = any(ids) and collection = collection_name) then
      raise unique_violation using message = format('A deleted row of %s has the same id', collection_name);
    end if;
    return true;
  end $$;
`;
