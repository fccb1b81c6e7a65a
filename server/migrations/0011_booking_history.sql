CREATE TABLE status_events (
  id bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL REFERENCES bookings,
  from_status text,
  to_status text NOT NULL,
  -- A rebook clears bookings.fail_reason; this copy remains.
  fail_reason text,
  by_user_id uuid REFERENCES users,
  actor_type text NOT NULL CHECK (actor_type IN ('customer', 'driver', 'staff')),
  created_at timestamptz NOT NULL DEFAULT get_current_time(),
  PRIMARY KEY (booking_id, id)
);
CREATE INDEX status_events_outcome_idx ON status_events (by_user_id, created_at)
WHERE to_status IN ('delivered', 'failed');

CREATE FUNCTION record_status_event() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO status_events (booking_id, from_status, to_status, fail_reason, by_user_id, actor_type)
  VALUES (NEW.id, OLD.status, NEW.status, NEW.fail_reason, get_actor_id(), get_actor_type());
  RETURN NULL;
END $$;

CREATE TRIGGER _500_record_creation AFTER INSERT ON bookings FOR EACH ROW EXECUTE FUNCTION record_status_event();
CREATE TRIGGER _500_record_transition AFTER UPDATE ON bookings
FOR EACH ROW WHEN (NEW.status <> OLD.status) EXECUTE FUNCTION record_status_event();

-- Every driver who has held a booking. The API answers a former driver with booking_changed, not not_found.
CREATE TABLE booking_assignments (
  booking_id uuid NOT NULL REFERENCES bookings,
  driver_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (booking_id, driver_id)
);

CREATE FUNCTION record_assignment() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO booking_assignments (booking_id, driver_id) VALUES (NEW.id, NEW.driver_id) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER _510_record_assignment AFTER UPDATE ON bookings FOR EACH ROW
WHEN (NEW.driver_id IS NOT NULL AND NEW.driver_id IS DISTINCT FROM OLD.driver_id)
EXECUTE FUNCTION record_assignment();

CREATE TABLE booking_corrections (
  id bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL REFERENCES bookings,
  old_payment_mode text NOT NULL,
  old_collected_amount integer,
  old_empties_collected integer NOT NULL,
  new_payment_mode text NOT NULL,
  new_collected_amount integer,
  new_empties_collected integer NOT NULL,
  corrected_by text NOT NULL DEFAULT session_user,
  created_at timestamptz NOT NULL DEFAULT get_current_time(),
  PRIMARY KEY (booking_id, id)
);

CREATE FUNCTION record_correction() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO booking_corrections (
    booking_id,
    old_payment_mode, old_collected_amount, old_empties_collected,
    new_payment_mode, new_collected_amount, new_empties_collected
  ) VALUES (
    NEW.id,
    OLD.payment_mode, OLD.collected_amount, OLD.empties_collected,
    NEW.payment_mode, NEW.collected_amount, NEW.empties_collected
  );
  RETURN NULL;
END $$;

CREATE TRIGGER _520_record_correction AFTER UPDATE ON bookings FOR EACH ROW WHEN (
  OLD.status = 'delivered'
  AND (NEW.payment_mode, NEW.collected_amount, NEW.empties_collected)
    IS DISTINCT FROM (OLD.payment_mode, OLD.collected_amount, OLD.empties_collected)
) EXECUTE FUNCTION record_correction();
