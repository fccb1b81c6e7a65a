-- What the customer booked never changes, for any writer.

CREATE FUNCTION reject_booking_change() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  RAISE EXCEPTION 'booking %: customer_id, address_snapshot and estimated_total are immutable; got %, %, %',
    OLD.number, NEW.customer_id, NEW.address_snapshot, NEW.estimated_total USING ERRCODE = 'FF003';
END $$;

CREATE TRIGGER _100_reject_change BEFORE UPDATE OF customer_id, address_snapshot, estimated_total ON bookings
FOR EACH ROW WHEN (
  (NEW.customer_id, NEW.address_snapshot, NEW.estimated_total)
  IS DISTINCT FROM (OLD.customer_id, OLD.address_snapshot, OLD.estimated_total)
) EXECUTE FUNCTION reject_booking_change();

CREATE FUNCTION reject_item_change() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  RAISE EXCEPTION 'booking %: item % (qty %, unit_price %) is immutable',
    (SELECT number FROM bookings WHERE id = OLD.booking_id), quote_literal(OLD.name), OLD.qty, OLD.unit_price
    USING ERRCODE = 'FF003';
END $$;

CREATE TRIGGER _100_reject_change BEFORE UPDATE ON booking_items FOR EACH ROW
WHEN (to_jsonb(NEW) - 'delivered_qty' <> to_jsonb(OLD) - 'delivered_qty') EXECUTE FUNCTION reject_item_change();
CREATE TRIGGER _100_reject_delete BEFORE DELETE ON booking_items
FOR EACH ROW EXECUTE FUNCTION reject_item_change();

-- All items of a booking are inserted by one statement, so none can be added later.
CREATE FUNCTION reject_added_items() RETURNS trigger LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
DECLARE
  extended_booking_id uuid;
BEGIN
  SELECT booking_id INTO extended_booking_id FROM inserted_items GROUP BY booking_id
  HAVING count(*) < (SELECT count(*) FROM booking_items WHERE booking_id = inserted_items.booking_id);
  IF FOUND THEN
    RAISE EXCEPTION 'booking %: items cannot be added after booking',
      (SELECT number FROM bookings WHERE id = extended_booking_id) USING ERRCODE = 'FF003';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER _500_reject_added_items AFTER INSERT ON booking_items
REFERENCING NEW TABLE AS inserted_items FOR EACH STATEMENT EXECUTE FUNCTION reject_added_items();
