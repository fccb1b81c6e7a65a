CREATE TABLE addresses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial_number bigint GENERATED ALWAYS AS IDENTITY,
  customer_id uuid NOT NULL REFERENCES users,
  label text NOT NULL CHECK (char_length(label) BETWEEN 1 AND 40),
  line1 text NOT NULL CHECK (char_length(line1) BETWEEN 1 AND 120),
  line2 text CHECK (char_length(line2) <= 120),
  area text NOT NULL CHECK (char_length(area) BETWEEN 1 AND 80),
  city text NOT NULL CHECK (char_length(city) BETWEEN 1 AND 80),
  postal_code text NOT NULL CHECK (char_length(postal_code) BETWEEN 4 AND 10),
  landmark text CHECK (char_length(landmark) <= 120),
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  instructions text CHECK (char_length(instructions) <= 200),
  contact_name text CHECK (char_length(contact_name) <= 60),
  -- Checked as e164_phone by the trim trigger. As the column's type it would refuse '' before the trigger runs.
  contact_phone text,
  is_default boolean NOT NULL DEFAULT false,
  deleted boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT get_current_time(),
  updated_at timestamptz NOT NULL DEFAULT get_current_time(),
  CONSTRAINT addresses_pin_check CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX ON addresses (customer_id) WHERE NOT deleted;
CREATE UNIQUE INDEX addresses_single_default_idx ON addresses (customer_id) WHERE is_default;

CREATE FUNCTION trim_address_fields() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  NEW.label := trim_to_null(NEW.label);
  NEW.line1 := trim_to_null(NEW.line1);
  NEW.line2 := trim_to_null(NEW.line2);
  NEW.area := trim_to_null(NEW.area);
  NEW.city := trim_to_null(NEW.city);
  NEW.postal_code := trim_to_null(NEW.postal_code);
  NEW.landmark := trim_to_null(NEW.landmark);
  NEW.instructions := trim_to_null(NEW.instructions);
  NEW.contact_name := trim_to_null(NEW.contact_name);
  NEW.contact_phone := trim_to_null(NEW.contact_phone)::e164_phone;
  RETURN NEW;
END $$;

CREATE TRIGGER _100_trim_fields BEFORE INSERT OR UPDATE ON addresses
FOR EACH ROW EXECUTE FUNCTION trim_address_fields();

-- Runs when an address becomes live (insert or restore): enforces the limit and assigns a first default.
-- A writer that updates addresses locks the user's row beforehand; a lock taken only here would deadlock.
CREATE FUNCTION activate_address() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  live_count integer;
BEGIN
  PERFORM lock_user(NEW.customer_id);
  IF NOT EXISTS (SELECT FROM users WHERE id = NEW.customer_id AND role = 'customer') THEN
    RAISE EXCEPTION 'address %: customer_id % is not a customer', quote_nullable(NEW.label), NEW.customer_id
      USING ERRCODE = 'FF001';
  END IF;
  SELECT count(*) INTO live_count FROM addresses WHERE customer_id = NEW.customer_id AND NOT deleted;
  IF live_count >= 100 THEN
    RAISE EXCEPTION 'customer % already has % addresses', NEW.customer_id, live_count USING ERRCODE = 'FF005';
  END IF;
  NEW.is_default := NEW.is_default IS TRUE OR live_count = 0;
  RETURN NEW;
END $$;

CREATE TRIGGER _200_activate_inserted BEFORE INSERT ON addresses
FOR EACH ROW WHEN (NOT NEW.deleted) EXECUTE FUNCTION activate_address();
CREATE TRIGGER _200_activate_restored BEFORE UPDATE ON addresses
FOR EACH ROW WHEN (OLD.deleted AND NOT NEW.deleted) EXECUTE FUNCTION activate_address();

-- The previous default is cleared in its own statement: the unique index is checked row by row.
CREATE FUNCTION move_default_address() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NEW.deleted THEN
    NEW.is_default := false;
  ELSE
    UPDATE addresses SET is_default = false WHERE customer_id = NEW.customer_id AND is_default AND id <> NEW.id;
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER _300_move_default BEFORE INSERT OR UPDATE ON addresses
FOR EACH ROW WHEN (NEW.is_default) EXECUTE FUNCTION move_default_address();

CREATE FUNCTION update_address_version() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
DECLARE
  state_columns constant text[] := '{is_default,deleted,version,created_at,updated_at}';
BEGIN
  NEW.version := OLD.version + (to_jsonb(NEW) - state_columns <> to_jsonb(OLD) - state_columns)::integer;
  NEW.updated_at := get_current_time();
  RETURN NEW;
END $$;

CREATE TRIGGER _400_update_version BEFORE UPDATE ON addresses
FOR EACH ROW WHEN (NEW IS DISTINCT FROM OLD) EXECUTE FUNCTION update_address_version();

CREATE FUNCTION require_default_address() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NOT (SELECT bool_or(is_default) FROM addresses WHERE customer_id = OLD.customer_id AND NOT deleted) THEN
    RAISE EXCEPTION 'customer % has addresses but no default address', OLD.customer_id USING ERRCODE = 'FF006';
  END IF;
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER _500_require_default AFTER UPDATE OR DELETE ON addresses
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW WHEN (OLD.is_default) EXECUTE FUNCTION require_default_address();
