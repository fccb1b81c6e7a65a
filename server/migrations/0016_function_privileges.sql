-- EXECUTE on a trigger function lets a role attach it to a temporary table of its own and run it, with the
-- owner's privileges, on invented rows. Firing an existing trigger needs no EXECUTE.
DO $$
DECLARE
  function_signature regprocedure;
BEGIN
  FOR function_signature IN
    SELECT oid FROM pg_proc
    WHERE prosecdef AND pronamespace = 'public'::regnamespace AND prorettype = 'trigger'::regtype
  LOOP
    EXECUTE format('REVOKE EXECUTE ON FUNCTION %s FROM PUBLIC', function_signature);
  END LOOP;
END $$;
