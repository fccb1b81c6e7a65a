-- The single definition of a driver's day, used by the delivery list, the summary and the office's views.

-- NULL for a booking that no driver has to deliver.
CREATE FUNCTION get_due_date(status text, scheduled_date date, today date) RETURNS date LANGUAGE sql IMMUTABLE
RETURN CASE WHEN status = 'out_for_delivery' THEN today WHEN status = 'assigned' THEN greatest(scheduled_date, today) END;

-- One row for each booking on the driver's day. A reassigned row is a failure that has since been rebooked
-- to another driver: it is counted, but this driver may no longer read the booking.
CREATE FUNCTION list_driver_stops(target_driver_id uuid, target_date date)
RETURNS TABLE (
  booking_id uuid, day_status text, overdue boolean, reassigned boolean,
  cash_collected integer, empties_collected integer
) LANGUAGE sql STABLE
BEGIN ATOMIC
  SELECT stops.* FROM supplier_calendar, LATERAL (
    SELECT id, 'remaining', scheduled_date < today, false, NULL::integer, NULL::integer
    FROM bookings
    WHERE driver_id = target_driver_id
      AND status IN ('assigned', 'out_for_delivery')
      AND get_due_date(status, scheduled_date, today) = target_date
    UNION ALL
    SELECT bookings.id, to_status, false, driver_id IS DISTINCT FROM target_driver_id,
      CASE WHEN to_status = 'delivered' AND payment_mode = 'cash' THEN collected_amount END,
      CASE WHEN to_status = 'delivered' THEN bookings.empties_collected END
    FROM (
      SELECT DISTINCT ON (status_events.booking_id) status_events.booking_id, to_status
      FROM status_events
      WHERE by_user_id = target_driver_id
        AND to_status IN ('delivered', 'failed')
        AND created_at >= get_day_start(target_date, time_zone)
        AND created_at < get_day_start(target_date + 1, time_zone)
      ORDER BY status_events.booking_id, created_at DESC, id DESC
    ) AS latest_outcomes
    JOIN bookings ON bookings.id = latest_outcomes.booking_id
    WHERE (driver_id = target_driver_id AND get_due_date(status, scheduled_date, today) = target_date) IS NOT TRUE
  ) AS stops (booking_id, day_status, overdue, reassigned, cash_collected, empties_collected);
END;

CREATE FUNCTION summarize_driver_day(target_driver_id uuid, target_date date)
RETURNS TABLE (
  assigned_count integer, remaining_count integer, delivered_count integer, failed_count integer,
  overdue_count integer, reassigned_count integer, cash_collected bigint, empties_collected integer,
  remaining_booking_ids uuid[], delivered_booking_ids uuid[]
) LANGUAGE sql STABLE
BEGIN ATOMIC
  SELECT
    count(*)::integer,
    count(*) FILTER (WHERE day_status = 'remaining')::integer,
    count(*) FILTER (WHERE day_status = 'delivered')::integer,
    count(*) FILTER (WHERE day_status = 'failed')::integer,
    count(*) FILTER (WHERE overdue)::integer,
    count(*) FILTER (WHERE reassigned)::integer,
    coalesce(sum(stops.cash_collected), 0),
    coalesce(sum(stops.empties_collected), 0)::integer,
    array_agg(booking_id) FILTER (WHERE day_status = 'remaining'),
    array_agg(booking_id) FILTER (WHERE day_status = 'delivered')
  FROM list_driver_stops(target_driver_id, target_date) AS stops;
END;
