CREATE VIEW open_bookings AS
SELECT
  bookings.id, number, status, preferred_date, scheduled_date, sequence,
  customer_id, customers.name AS customer_name, customers.phone AS customer_phone,
  address_snapshot ->> 'area' AS area, address_snapshot, note, estimated_total,
  driver_id, drivers.name AS driver_name,
  scheduled_date < today AS overdue,
  coalesce(NOT drivers.active OR drivers.role <> 'driver', false) AS driver_inactive,
  bookings.created_at
FROM bookings
CROSS JOIN supplier_calendar
JOIN users AS customers ON customers.id = customer_id
LEFT JOIN users AS drivers ON drivers.id = driver_id
WHERE is_active_status(status);

-- One row for each driver and date on which that driver recorded an outcome.
CREATE VIEW driver_daily_totals AS
SELECT driver_id, date, delivered_count, failed_count, cash_collected, empties_collected
FROM (
  SELECT DISTINCT by_user_id AS driver_id, timezone(time_zone, created_at)::date AS date
  FROM status_events, supplier_calendar
  WHERE to_status IN ('delivered', 'failed')
) AS driver_days, LATERAL summarize_driver_day(driver_id, date);
