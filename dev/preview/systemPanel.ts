type SystemPanel = {
  label: string;
  title: string;
  body: string;
  buttons: Record<string, () => void>;
};

/** Draws a stand-in for system UI over the app. Each button also closes the panel. */
export function showSystemPanel({ label, title, body, buttons }: SystemPanel): void {
  const panel = document.createElement('section');
  panel.className = 'system-panel';
  panel.ariaLabel = label;
  panel.append(
    Object.assign(document.createElement('strong'), { textContent: title }),
    Object.assign(document.createElement('p'), { textContent: body }),
  );
  for (const [textContent, onClick] of Object.entries(buttons)) {
    const button = Object.assign(document.createElement('button'), { textContent });
    button.addEventListener('click', () => {
      panel.remove();
      onClick();
    });
    panel.append(button);
  }
  document.body.append(panel);
}
