/** Writes only a changed text: replacing the node would clear a selection that is about to be copied. */
export function setText(element, text) {
  if (element.textContent !== text) element.textContent = text;
}

/** Fills each `[data-text=<key>]` descendant of `root`. Values are never parsed as HTML. */
export function setTexts(root, textsByKey) {
  for (const [key, text] of Object.entries(textsByKey)) {
    setText(root.querySelector(`[data-text=${key}]`), text ?? '');
  }
}

/**
 * Makes list `#<listId>` show `records`, cloning template `#<listId>-item` for a new `id` and calling
 * `updateItem(element, record)` on each. Existing elements stay in the document, so they keep focus and input.
 */
export function renderList(listId, records, updateItem) {
  const list = document.getElementById(listId);
  const template = document.getElementById(`${listId}-item`).content.firstElementChild;
  const elementIds = records.map((record) => `${listId}-${record.id}`);
  for (const element of [...list.children]) {
    if (!elementIds.includes(element.id)) element.remove();
  }
  records.forEach((record, index) => {
    const id = elementIds[index];
    const element = document.getElementById(id) ?? Object.assign(template.cloneNode(true), { id });
    if (list.children[index] !== element) list.insertBefore(element, list.children[index] ?? null);
    updateItem(element, record);
  });
}
