import { renderList, setTexts } from './dom.js';

const DATE_FORMAT = new Intl.DateTimeFormat('en-IN', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

/** Controls with input that is not saved yet. A refresh leaves their values alone. */
const editedControls = new WeakSet();

function formatEnumValue(value) {
  return value && value[0].toUpperCase() + value.slice(1).replaceAll('_', ' ');
}

function formatMoney(minorUnits, currency) {
  const format = new Intl.NumberFormat('en-IN', {
    style: 'currency',
    currency,
    trailingZeroDisplay: 'stripIfInteger',
  });
  return format.format(minorUnits / 10 ** format.resolvedOptions().maximumFractionDigits);
}

function updateDriverOptions(select, drivers) {
  const options = [new Option('Choose…', ''), ...drivers.map(({ id, name }) => new Option(name, id))];
  const isCurrent =
    select.length === options.length && options.every((option, index) => option.isEqualNode(select[index]));
  if (isCurrent) return;
  const { value } = select;
  select.replaceChildren(...options);
  select.value = value;
}

function updateControls(form, booking, { drivers, today }) {
  updateDriverOptions(form.elements.driverId, drivers);
  const storedValues = {
    driverId: booking.driverId ?? '',
    sequence: String(booking.sequence ?? ''),
    scheduledDate: booking.status === 'failed' ? today : booking.scheduledDate,
  };
  for (const [name, value] of Object.entries(storedValues)) {
    const control = form.elements[name];
    if (!editedControls.has(control) && control.value !== value) control.value = value;
  }
  form.querySelector('fieldset').hidden = booking.status === 'requested';
  for (const button of form.querySelectorAll('button')) {
    button.hidden = !booking.actionNames.includes(button.value);
  }
}

export function renderBookings(state) {
  renderList('bookings', state.bookings, (item, booking) => {
    const { label, line1, area } = booking.address;
    const total = formatMoney(booking.estimatedTotal, state.supplier.currencyCode);
    item.dataset.number = booking.number;
    item.dataset.status = booking.status;
    setTexts(item, {
      title: `${booking.number} · ${booking.customerName}`,
      status: formatEnumValue(booking.status),
      warning: booking.overdue ? 'Overdue' : formatEnumValue(booking.failReason),
      order: `${booking.items.join(', ')} · ${total} · ${DATE_FORMAT.format(new Date(booking.scheduledDate))}`,
      address: `${label}: ${line1}, ${area}`,
      note: booking.note && `“${booking.note}”`,
    });
    const form = item.querySelector('form');
    form.ariaLabel = booking.number;
    updateControls(form, booking, state);
  });
}

async function sendAction(item, { form, value: actionName }) {
  const response = await fetch(`/bookings/${item.dataset.number}/${actionName}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(new FormData(form))),
  });
  if (!response.ok) throw new Error((await response.json()).message);
  for (const control of form.elements) editedControls.delete(control);
}

/** Sends each action button's write, then calls `refreshPage`. */
export function registerBookingHandlers(refreshPage) {
  const list = document.getElementById('bookings');
  list.addEventListener('input', ({ target }) => editedControls.add(target));
  list.addEventListener('click', async ({ target, detail: clickCount }) => {
    // The second click of a double click would land on the button that has taken this one's position.
    if (!target.matches('button') || clickCount > 1) return;
    const item = target.closest('li');
    setTexts(item, { error: '' });
    await sendAction(item, target).catch((error) => setTexts(item, { error: error.message }));
    await refreshPage();
  });
}
