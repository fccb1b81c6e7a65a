-- Gives an existing role the back office's access and removes any other table access that it had.
-- Run it as the owner of the tables, after each `npm run migrate`:
--   psql "$DATABASE_URL" -v ON_ERROR_STOP=1 -v office_role=fullflame_office -f server/sql/office-grants.sql
BEGIN;

REVOKE ALL ON ALL TABLES IN SCHEMA public FROM :"office_role";
GRANT USAGE ON SCHEMA public TO :"office_role";

GRANT SELECT ON
  supplier_settings, users, driver_info, products, addresses, bookings,
  booking_items, delivery_notes, booking_corrections, notifications, status_events,
  open_bookings, driver_daily_totals, supplier_calendar
TO :"office_role";

GRANT
  INSERT (name, country_code, time_zone, currency_code, office_phone, map_center_lat, map_center_lng),
  UPDATE (name, country_code, time_zone, currency_code, office_phone, map_center_lat, map_center_lng)
ON supplier_settings TO :"office_role";

GRANT
  INSERT (phone, role, name, active, carrier, external_id),
  UPDATE (phone, role, name, active, carrier, external_id)
ON users TO :"office_role";

GRANT INSERT (user_id, employee_code, vehicle_number), UPDATE (user_id, employee_code, vehicle_number)
ON driver_info TO :"office_role";

GRANT
  INSERT (name, size_kg, unit_price, active, external_id),
  UPDATE (name, size_kg, unit_price, active, external_id)
ON products TO :"office_role";

GRANT INSERT (
  customer_id, label, line1, line2, area, city, postal_code, landmark, lat, lng,
  instructions, contact_name, contact_phone, is_default
) ON addresses TO :"office_role";

GRANT UPDATE (status, driver_id, scheduled_date, sequence, payment_mode, collected_amount, empties_collected)
ON bookings TO :"office_role";

COMMIT;
