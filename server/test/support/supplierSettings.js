import { SUPPLIER_SETTINGS } from '../../../dev/testing/factories.js';

/** Sets one `supplier_settings` column until the test ends. */
export function overrideSupplierSetting(testContext, office, columnName, value) {
  const sql = `UPDATE supplier_settings SET ${columnName} = $1`;
  testContext.after(() => office.query(sql, [SUPPLIER_SETTINGS[columnName]]));
  return office.query(sql, [value]);
}
