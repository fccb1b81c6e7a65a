-- The API sets fullflame.actor_id for each transaction. NULL means a staff write. The setting is ignored for
-- roles that cannot create sign-ins, so the office's role cannot act as a customer or a driver.
CREATE FUNCTION get_actor_id() RETURNS uuid LANGUAGE sql STABLE
RETURN CASE
  WHEN has_table_privilege(
    coalesce(nullif(current_setting('role'), 'none')::name, session_user), 'sign_ins'::regclass, 'INSERT'
  )
  -- A transaction-local setting reads '' after its transaction has ended.
  THEN nullif(current_setting('fullflame.actor_id', true), '')::uuid
END;

CREATE FUNCTION get_actor_type() RETURNS text LANGUAGE plpgsql STABLE SET search_path = public, pg_temp AS $$
BEGIN
  RETURN coalesce((SELECT role FROM users WHERE id = get_actor_id()), 'staff');
END $$;

CREATE FUNCTION list_allowed_transitions(status text, actor_type text) RETURNS text[] LANGUAGE sql IMMUTABLE
RETURN CASE
  WHEN actor_type = 'customer' AND status IN ('requested', 'confirmed') THEN '{cancelled}'
  WHEN actor_type = 'driver' AND status = 'assigned' THEN '{out_for_delivery}'
  WHEN actor_type = 'driver' AND status = 'out_for_delivery' THEN '{delivered,failed}'
  WHEN actor_type = 'staff' AND status = 'requested' THEN '{confirmed,cancelled}'
  WHEN actor_type = 'staff' AND status = 'confirmed' THEN '{assigned,cancelled}'
  WHEN actor_type = 'staff' AND status = 'assigned' THEN '{cancelled}'
  WHEN actor_type = 'staff' AND status = 'failed' THEN '{assigned}'
  ELSE '{}'::text[]
END;

-- NEW cannot tell "SET scheduled_date = <its old value>" from no assignment; a column trigger can.
CREATE FUNCTION mark_explicit_rebook_date() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM set_config('fullflame.dated_rebook_id', OLD.id::text, true);
  RETURN NEW;
END $$;

CREATE TRIGGER _190_mark_explicit_rebook_date BEFORE UPDATE OF scheduled_date ON bookings FOR EACH ROW
WHEN (OLD.status = 'failed' AND NEW.status = 'assigned') EXECUTE FUNCTION mark_explicit_rebook_date();

CREATE FUNCTION apply_status_transition() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  actor_type constant text := get_actor_type();
  allowed_statuses constant text[] := list_allowed_transitions(OLD.status, actor_type);
BEGIN
  IF (NEW.status = ANY (allowed_statuses)) IS NOT TRUE THEN
    RAISE EXCEPTION 'booking %: % cannot change status from % to %; allowed: %',
      OLD.number, actor_type, OLD.status, NEW.status, allowed_statuses USING ERRCODE = 'FF002';
  END IF;
  NEW.closed_at := CASE WHEN NOT is_active_status(NEW.status) THEN get_current_time() END;
  IF NEW.status = 'cancelled' THEN
    NEW.cancelled_by := actor_type;
  ELSIF OLD.status = 'failed' THEN
    NEW.fail_reason := NULL;
    IF current_setting('fullflame.dated_rebook_id', true) IS DISTINCT FROM OLD.id::text THEN
      NEW.scheduled_date := (SELECT today FROM supplier_calendar);
    END IF;
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER _200_apply_status_transition BEFORE UPDATE ON bookings
FOR EACH ROW WHEN (NEW.status IS DISTINCT FROM OLD.status) EXECUTE FUNCTION apply_status_transition();

CREATE FUNCTION enforce_active_booking_limit() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  active_numbers text[];
BEGIN
  PERFORM lock_user(NEW.customer_id);
  active_numbers := ARRAY(
    SELECT number FROM bookings WHERE customer_id = NEW.customer_id AND is_active_status(status)
  );
  IF cardinality(active_numbers) >= 3 THEN
    RAISE EXCEPTION 'booking %: customer % is at the limit of 3 active bookings: %',
      coalesce(OLD.number, '(new)'), NEW.customer_id, active_numbers USING ERRCODE = 'FF004';
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER _300_limit_inserted BEFORE INSERT ON bookings
FOR EACH ROW EXECUTE FUNCTION enforce_active_booking_limit();
CREATE TRIGGER _300_limit_rebooked BEFORE UPDATE ON bookings FOR EACH ROW
WHEN (OLD.status = 'failed' AND NEW.status = 'assigned') EXECUTE FUNCTION enforce_active_booking_limit();
