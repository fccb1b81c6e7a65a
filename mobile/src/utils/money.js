// The only module that uses Intl. Hermes has NumberFormat#format, but no formatToParts on iOS.

export function createCurrency({ countryCode, currencyCode }) {
  const createFormat = (options) =>
    new Intl.NumberFormat(`en-${countryCode}`, { style: 'currency', currency: currencyCode, ...options });
  const exactFormat = createFormat();
  const wholeFormat = createFormat({ minimumFractionDigits: 0, maximumFractionDigits: 0 });
  const fractionDigits = exactFormat.format(0).replace(/\D/g, '').length - 1;

  return {
    fractionDigits,
    /** Formats minor units: 180000 becomes ₹1,800 and 180050 becomes ₹1,800.50. */
    formatMoney(amount) {
      const majorAmount = amount / 10 ** fractionDigits;
      return (Number.isInteger(majorAmount) ? wholeFormat : exactFormat).format(majorAmount);
    },
  };
}
