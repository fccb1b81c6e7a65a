CREATE FUNCTION is_active_status(status text) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN status IN ('requested', 'confirmed', 'assigned', 'out_for_delivery');

-- A version 7 UUID: the time in milliseconds, then 74 random bits. A day's bookings then share a few pages of
-- each index on a booking id, however long the history is.
CREATE FUNCTION create_time_ordered_uuid() RETURNS uuid LANGUAGE sql
RETURN (
  lpad(to_hex((extract(epoch FROM clock_timestamp()) * 1000)::bigint), 12, '0') || '7'
    || substr(gen_random_uuid()::text, 16)
)::uuid;

-- The columns that the office writes are validated by triggers, whose errors can name the booking.
CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT create_time_ordered_uuid(),
  serial_number bigint GENERATED ALWAYS AS IDENTITY,
  -- lpad truncates, so its width grows with the number.
  number text NOT NULL UNIQUE GENERATED ALWAYS AS (
    'B-' || lpad(serial_number::text, greatest(6, length(serial_number::text)), '0')
  ) STORED,
  customer_id uuid NOT NULL REFERENCES users,
  address_snapshot jsonb NOT NULL,
  note text CHECK (char_length(note) <= 200),
  preferred_date date NOT NULL,
  scheduled_date date NOT NULL,
  status text NOT NULL DEFAULT 'requested',
  driver_id uuid REFERENCES users,
  sequence integer,
  estimated_total integer NOT NULL CHECK (estimated_total >= 0),
  collected_amount integer,
  payment_mode text,
  empties_collected integer,
  fail_reason text CHECK (fail_reason IN ('customer_absent', 'wrong_address', 'refused', 'other')),
  cancelled_by text CHECK (cancelled_by IN ('customer', 'staff')),
  created_at timestamptz NOT NULL DEFAULT get_current_time(),
  updated_at timestamptz NOT NULL DEFAULT get_current_time(),
  -- When the booking was delivered, failed or cancelled. Stored so that a page of history reads no status_events.
  closed_at timestamptz,
  CONSTRAINT bookings_failure_check CHECK ((status = 'failed') = (fail_reason IS NOT NULL)),
  CONSTRAINT bookings_cancellation_check CHECK ((status = 'cancelled') = (cancelled_by IS NOT NULL))
);
CREATE INDEX bookings_customer_idx ON bookings (customer_id, created_at DESC, serial_number DESC);
CREATE INDEX bookings_customer_active_idx ON bookings (customer_id) WHERE is_active_status(status);
CREATE INDEX bookings_driver_open_idx ON bookings (driver_id) WHERE driver_id IS NOT NULL AND is_active_status(status);
-- For the office's list of failures to rebook.
CREATE INDEX bookings_failed_idx ON bookings (closed_at) WHERE status = 'failed';

CREATE TABLE booking_items (
  booking_id uuid NOT NULL REFERENCES bookings,
  line_number integer NOT NULL,
  product_id uuid NOT NULL REFERENCES products,
  name text NOT NULL,
  size_kg numeric NOT NULL,
  qty integer NOT NULL CHECK (qty BETWEEN 1 AND 5),
  unit_price integer NOT NULL CHECK (unit_price >= 0),
  delivered_qty integer CHECK (delivered_qty BETWEEN 0 AND qty),
  PRIMARY KEY (booking_id, line_number)
);

CREATE TABLE delivery_notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial_number bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL REFERENCES bookings,
  driver_id uuid NOT NULL REFERENCES users,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
  customer_visible boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT get_current_time()
);
CREATE INDEX ON delivery_notes (booking_id, serial_number);

CREATE FUNCTION initialize_booking() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  IF NEW.status <> 'requested' OR NEW.driver_id IS NOT NULL THEN
    RAISE EXCEPTION 'a new booking must have status requested and no driver_id; got status %, driver_id %',
      NEW.status, NEW.driver_id USING ERRCODE = 'FF002';
  END IF;
  NEW.scheduled_date := NEW.preferred_date;
  RETURN NEW;
END $$;

CREATE TRIGGER _100_initialize BEFORE INSERT ON bookings FOR EACH ROW EXECUTE FUNCTION initialize_booking();
