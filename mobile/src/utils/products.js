/** Appends the size unless the office already put it in the name. */
export function formatProductName({ name, sizeKg }) {
  return /\d\s*kg/i.test(name) ? name : `${name} ${sizeKg}\u00a0kg`;
}

export function formatItem(item) {
  return `${item.qty}\u00a0× ${formatProductName(item)}`;
}

export function formatItems(items) {
  return items.map(formatItem).join(', ');
}
