CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone e164_phone NOT NULL UNIQUE,
  role text NOT NULL CHECK (role IN ('customer', 'driver')),
  name text NOT NULL CHECK (char_length(name) BETWEEN 2 AND 60),
  alt_phone e164_phone,
  email text CHECK (char_length(email) <= 254),
  active boolean NOT NULL DEFAULT true,
  push_enabled boolean NOT NULL DEFAULT true,
  carrier text,
  external_id text UNIQUE,
  created_at timestamptz NOT NULL DEFAULT get_current_time()
);

-- Office exports pad their text, and write '' for a missing value.
CREATE FUNCTION trim_to_null(value text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN nullif(btrim(value, E' \t\r\n\u00a0'), '');

CREATE FUNCTION trim_user_name() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  NEW.name := trim_to_null(NEW.name);
  RETURN NEW;
END $$;

CREATE TRIGGER _100_trim_name BEFORE INSERT OR UPDATE OF name ON users
FOR EACH ROW EXECUTE FUNCTION trim_user_name();

-- An import that matches rows on a blank external_id would overwrite one record with another.
CREATE FUNCTION clear_external_id() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  NEW.external_id := NULL;
  RETURN NEW;
END $$;

CREATE TRIGGER _110_clear_blank_external_id BEFORE INSERT OR UPDATE OF external_id ON users
FOR EACH ROW WHEN (trim_to_null(NEW.external_id) IS NULL) EXECUTE FUNCTION clear_external_id();

-- Serializes a user's check-then-write sequences. Call it in its own statement, so that the following ones see
-- what the previous holder committed. It writes the row: after a mere lock, a REPEATABLE READ office transaction
-- would count from a stale snapshot instead of failing with a serialization error.
CREATE FUNCTION lock_user(user_id uuid) RETURNS void LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE users SET active = active WHERE id = user_id;
END $$;

CREATE TABLE driver_info (
  user_id uuid PRIMARY KEY REFERENCES users,
  employee_code text NOT NULL CHECK (btrim(employee_code) <> ''),
  vehicle_number text
);
