-- Signals to every API instance. PostgreSQL sends them at commit and drops a transaction's duplicates, so a
-- statement that assigns 50 stops signals the driver once.
CREATE FUNCTION publish_signal(payload jsonb) RETURNS void LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM pg_notify('fullflame_signals', payload::text);
END $$;

-- A NULL user_id addresses every user.
CREATE FUNCTION publish_invalidation(user_id uuid, resources text[]) RETURNS void LANGUAGE sql
RETURN publish_signal(jsonb_build_object('type', 'invalidate', 'resources', resources, 'userId', user_id));

-- Arguments: the stale resources as an array literal, then the column that holds the affected user's id.
-- Without a column the signal is for every user.
CREATE FUNCTION signal_row_change() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM publish_invalidation(user_id::uuid, TG_ARGV[0]::text[])
  FROM (VALUES (to_jsonb(NEW) ->> TG_ARGV[1]), (to_jsonb(OLD) ->> TG_ARGV[1])) AS affected_users (user_id)
  WHERE user_id IS NOT NULL OR TG_NARGS = 1;
  RETURN NULL;
END $$;

-- time_zone decides which day a stop is on.
CREATE TRIGGER _900_signal AFTER INSERT OR UPDATE ON supplier_settings
FOR EACH ROW EXECUTE FUNCTION signal_row_change('{config,deliveries}');
CREATE TRIGGER _900_signal AFTER INSERT OR UPDATE OR DELETE ON products
FOR EACH ROW EXECUTE FUNCTION signal_row_change('{products}');
-- A driver's summary lists the remaining cylinders under each product's current name and size.
CREATE TRIGGER _910_signal_rename AFTER UPDATE ON products FOR EACH ROW
WHEN ((NEW.name, NEW.size_kg) <> (OLD.name, OLD.size_kg)) EXECUTE FUNCTION signal_row_change('{deliveries}');
CREATE TRIGGER _900_signal AFTER UPDATE ON users
FOR EACH ROW WHEN (NEW IS DISTINCT FROM OLD) EXECUTE FUNCTION signal_row_change('{me}', 'id');
CREATE TRIGGER _900_signal AFTER INSERT OR UPDATE OR DELETE ON driver_info
FOR EACH ROW EXECUTE FUNCTION signal_row_change('{me}', 'user_id');
CREATE TRIGGER _900_signal AFTER INSERT OR UPDATE OR DELETE ON addresses
FOR EACH ROW EXECUTE FUNCTION signal_row_change('{addresses}', 'customer_id');
CREATE TRIGGER _900_signal AFTER INSERT OR UPDATE OF read ON notifications
FOR EACH ROW EXECUTE FUNCTION signal_row_change('{notifications}', 'user_id');
CREATE TRIGGER _900_signal_customer AFTER INSERT OR UPDATE ON bookings
FOR EACH ROW EXECUTE FUNCTION signal_row_change('{bookings}', 'customer_id');
CREATE TRIGGER _900_signal_drivers AFTER UPDATE ON bookings
FOR EACH ROW WHEN (NEW.driver_id IS NOT NULL OR OLD.driver_id IS NOT NULL)
EXECUTE FUNCTION signal_row_change('{bookings,deliveries}', 'driver_id');
CREATE TRIGGER _900_signal_driver AFTER INSERT ON delivery_notes
FOR EACH ROW EXECUTE FUNCTION signal_row_change('{bookings,deliveries}', 'driver_id');

CREATE FUNCTION signal_visible_note() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM publish_invalidation(customer_id, '{bookings}') FROM bookings WHERE id = NEW.booking_id;
  RETURN NULL;
END $$;

CREATE TRIGGER _900_signal_customer AFTER INSERT ON delivery_notes
FOR EACH ROW WHEN (NEW.customer_visible) EXECUTE FUNCTION signal_visible_note();

-- An open booking shows the driver's name to the customer, and the customer's name and phones to the driver.
CREATE FUNCTION signal_contact_change() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM publish_invalidation(customer_id, '{bookings}'), publish_invalidation(driver_id, '{bookings,deliveries}')
  -- An OR would need a bitmap scan, which the API's connections disable.
  FROM (
    SELECT * FROM bookings WHERE customer_id = NEW.id UNION ALL SELECT * FROM bookings WHERE driver_id = NEW.id
  ) AS user_bookings
  WHERE status IN ('assigned', 'out_for_delivery');
  RETURN NULL;
END $$;

CREATE TRIGGER _910_signal_contact_change AFTER UPDATE ON users FOR EACH ROW
WHEN ((NEW.name, NEW.phone, NEW.alt_phone) IS DISTINCT FROM (OLD.name, OLD.phone, OLD.alt_phone))
EXECUTE FUNCTION signal_contact_change();

CREATE FUNCTION signal_revocation() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM publish_signal(jsonb_build_object('type', 'revoke', 'userId', OLD.user_id, 'signInId', OLD.id));
  RETURN NULL;
END $$;

CREATE TRIGGER _900_signal AFTER UPDATE OF revocation_code OR DELETE ON sign_ins
FOR EACH ROW EXECUTE FUNCTION signal_revocation();
