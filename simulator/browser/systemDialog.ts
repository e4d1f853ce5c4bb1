export interface Choice<Value> {
  label: string;
  value: Value;
}

/** Shows a plain browser dialog where a phone would show a screen of Android's own. */
export function askInDialog<Value>(
  title: string,
  choices: Choice<Value>[],
  field?: HTMLElement
): Promise<Value> {
  const dialog = document.createElement('dialog');
  dialog.setAttribute('aria-label', title);
  dialog.style.cssText =
    'width:min(76vw,340px);max-height:76vh;border:0;border-radius:24px;padding:24px;' +
    'font:16px system-ui,sans-serif;color-scheme:light dark;overflow-wrap:anywhere';
  dialog.appendChild(document.createElement('small')).textContent = 'Simulated Android screen';
  dialog.appendChild(document.createElement('h3')).textContent = title;
  if (field) dialog.appendChild(field);

  return new Promise(resolve => {
    const close = (value: Value): void => {
      dialog.remove();
      resolve(value);
    };
    for (const { label, value } of choices) {
      const button = dialog.appendChild(document.createElement('button'));
      button.textContent = label;
      button.style.cssText = 'display:block;width:100%;min-height:48px;margin-top:6px;font:inherit';
      button.onclick = () => close(value);
    }
    // Escape picks the last choice, which is always the one that changes nothing.
    dialog.oncancel = () => close(choices[choices.length - 1].value);
    document.body.appendChild(dialog).showModal();
  });
}
