CREATE FUNCTION validate_assignment() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NEW.status IN ('assigned', 'out_for_delivery') THEN
    IF NOT EXISTS (SELECT FROM users WHERE id = NEW.driver_id AND role = 'driver' AND active) THEN
      RAISE EXCEPTION 'booking %: status % needs an active driver; got driver_id %',
        OLD.number, NEW.status, NEW.driver_id USING ERRCODE = 'FF001';
    END IF;
  ELSIF NOT (OLD.status = 'assigned' AND NEW.status = 'cancelled' AND NEW.driver_id IS NULL) THEN
    RAISE EXCEPTION 'booking %: driver_id cannot become % with status %; it needs status assigned',
      OLD.number, NEW.driver_id, NEW.status USING ERRCODE = 'FF001';
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER _400_validate_assignment BEFORE UPDATE ON bookings FOR EACH ROW
WHEN (NEW.driver_id IS DISTINCT FROM OLD.driver_id OR (NEW.status = 'assigned' AND OLD.status <> 'assigned'))
EXECUTE FUNCTION validate_assignment();

CREATE FUNCTION validate_scheduled_date() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  IF NOT is_active_status(NEW.status) THEN
    RAISE EXCEPTION 'booking %: scheduled_date cannot become % with status %; it needs an active status',
      OLD.number, NEW.scheduled_date, NEW.status USING ERRCODE = 'FF001';
  END IF;
  IF (NEW.scheduled_date BETWEEN '2000-01-01' AND '2999-12-31') IS NOT TRUE THEN
    RAISE EXCEPTION 'booking %: scheduled_date % is outside the years 2000 to 2999',
      OLD.number, NEW.scheduled_date USING ERRCODE = 'FF001';
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER _410_validate_scheduled_date BEFORE UPDATE ON bookings FOR EACH ROW
WHEN (NEW.scheduled_date IS DISTINCT FROM OLD.scheduled_date) EXECUTE FUNCTION validate_scheduled_date();

CREATE FUNCTION validate_collection() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
DECLARE
  violation constant text := CASE
    WHEN NEW.status <> 'delivered' THEN format('status must be delivered, not %s', NEW.status)
    WHEN (NEW.payment_mode IN ('cash', 'prepaid', 'none')) IS NOT TRUE
      THEN 'payment_mode must be cash, prepaid or none'
    WHEN NEW.payment_mode = 'cash' AND NEW.collected_amount IS NULL THEN 'cash needs collected_amount'
    WHEN NEW.payment_mode = 'none' AND NEW.collected_amount > 0 THEN 'none takes no collected_amount above 0'
    WHEN NEW.collected_amount NOT BETWEEN 0 AND 2000000000 THEN 'collected_amount must be 0 to 2000000000'
    WHEN (NEW.empties_collected BETWEEN 0 AND 99) IS NOT TRUE THEN 'empties_collected must be 0 to 99'
  END;
BEGIN
  IF violation IS NOT NULL THEN
    RAISE EXCEPTION 'booking %: %; got payment_mode %, collected_amount %, empties_collected %',
      OLD.number, violation, NEW.payment_mode, NEW.collected_amount, NEW.empties_collected
      USING ERRCODE = 'FF001';
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER _420_validate_collection BEFORE UPDATE ON bookings FOR EACH ROW
WHEN (NEW.status = 'delivered' OR num_nonnulls(NEW.payment_mode, NEW.collected_amount, NEW.empties_collected) > 0)
EXECUTE FUNCTION validate_collection();

CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  NEW.updated_at := get_current_time();
  RETURN NEW;
END $$;

CREATE TRIGGER _490_set_updated_at BEFORE UPDATE ON bookings FOR EACH ROW EXECUTE FUNCTION set_updated_at();
