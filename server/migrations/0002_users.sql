CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone e164_phone NOT NULL UNIQUE,
  role text NOT NULL CHECK (role IN ('customer', 'driver')),
  name text NOT NULL CHECK (char_length(btrim(name)) BETWEEN 2 AND 60),
  alt_phone e164_phone,
  email text CHECK (char_length(email) <= 254),
  active boolean NOT NULL DEFAULT true,
  push_enabled boolean NOT NULL DEFAULT true,
  carrier text,
  external_id text UNIQUE,
  created_at timestamptz NOT NULL DEFAULT get_current_time()
);

CREATE TABLE driver_info (
  user_id uuid PRIMARY KEY REFERENCES users,
  employee_code text NOT NULL CHECK (btrim(employee_code) <> ''),
  vehicle_number text
);
