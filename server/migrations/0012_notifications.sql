CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  booking_id uuid REFERENCES bookings,
  title text NOT NULL,
  body text NOT NULL,
  read boolean NOT NULL DEFAULT false,
  push_pending boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT get_current_time()
);
CREATE INDEX notifications_user_idx ON notifications (user_id, serial_number DESC);
CREATE INDEX notifications_unread_idx ON notifications (user_id) WHERE NOT read;
CREATE INDEX notifications_push_pending_idx ON notifications (serial_number) WHERE push_pending;

-- A booking whose date has passed is due today.
CREATE FUNCTION format_due_date(scheduled_date date, today date) RETURNS text LANGUAGE sql STABLE
RETURN to_char(greatest(scheduled_date, today)::timestamp, 'Dy, FMDD Mon');

CREATE FUNCTION notify_customer() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  driver_first_name constant text := (SELECT split_part(name, ' ', 1) FROM users WHERE id = NEW.driver_id);
  event_name constant text := CASE
    WHEN NEW.status = OLD.status THEN 'rescheduled'
    WHEN OLD.status = 'failed' THEN 'rebooked'
    WHEN NEW.status = 'cancelled' THEN 'cancelled_by_' || NEW.cancelled_by
    ELSE NEW.status
  END;
BEGIN
  INSERT INTO notifications (user_id, booking_id, title, body)
  SELECT NEW.customer_id, NEW.id, title,
    format(body, NEW.number, format_due_date(NEW.scheduled_date, today), driver_first_name)
  FROM supplier_calendar, (VALUES
    ('confirmed', 'Booking confirmed', '%1$s is confirmed for %2$s.'),
    ('assigned', 'Driver assigned', '%3$s will deliver %1$s.'),
    ('out_for_delivery', 'Out for delivery', '%3$s is on the way with %1$s.'),
    ('delivered', 'Delivered', '%1$s has been delivered.'),
    ('failed', 'Could not deliver', 'We could not deliver %1$s. Open it to see why.'),
    ('rebooked', 'Delivery rebooked', '%3$s will try %1$s again on %2$s.'),
    ('rescheduled', 'Delivery date changed', '%1$s is now due on %2$s.'),
    ('cancelled_by_customer', 'Booking cancelled', 'You cancelled %1$s.'),
    ('cancelled_by_staff', 'Booking cancelled', 'The office cancelled %1$s.')
  ) AS templates (name, title, body)
  WHERE name = event_name;
  RETURN NULL;
END $$;

CREATE TRIGGER _600_notify_customer AFTER UPDATE ON bookings FOR EACH ROW
WHEN (NEW.status <> OLD.status OR NEW.scheduled_date <> OLD.scheduled_date) EXECUTE FUNCTION notify_customer();

CREATE FUNCTION notify_drivers() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO notifications (user_id, booking_id, title, body)
  SELECT driver_id, NEW.id, title,
    format(body, NEW.number, NEW.address_snapshot ->> 'area', format_due_date(NEW.scheduled_date, today))
  FROM supplier_calendar, (VALUES
    (NEW.status = 'cancelled', OLD.driver_id, 'Delivery cancelled', 'The office cancelled %1$s in %2$s.'),
    (NEW.status <> 'cancelled', NEW.driver_id, 'New delivery', '%1$s in %2$s, due %3$s.'),
    (NEW.driver_id <> OLD.driver_id, OLD.driver_id, 'Delivery reassigned', '%1$s has gone to another driver.')
  ) AS templates (is_applicable, driver_id, title, body)
  WHERE is_applicable AND driver_id IS NOT NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER _610_notify_drivers AFTER UPDATE ON bookings FOR EACH ROW WHEN (
  NEW.driver_id IS DISTINCT FROM OLD.driver_id
  OR (NEW.status <> OLD.status AND NEW.status IN ('assigned', 'cancelled'))
) EXECUTE FUNCTION notify_drivers();
