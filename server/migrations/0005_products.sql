CREATE TABLE products (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (btrim(name) <> ''),
  size_kg numeric NOT NULL CHECK (size_kg > 0 AND size_kg < 10000),
  -- Minor units. Ten cylinders at the maximum price still fit an integer total.
  unit_price integer NOT NULL CHECK (unit_price BETWEEN 0 AND 200000000),
  active boolean NOT NULL DEFAULT true,
  external_id text UNIQUE
);

CREATE TRIGGER _110_clear_blank_external_id BEFORE INSERT OR UPDATE OF external_id ON products
FOR EACH ROW WHEN (trim_to_null(NEW.external_id) IS NULL) EXECUTE FUNCTION clear_external_id();
