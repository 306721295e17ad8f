const OPEN_PANEL_EVENT = 'opendevpanel';

/** Asks for the dev panel, which is in the parent window when the app is in the phone frame. */
export function openDevPanel(): void {
  window.parent.dispatchEvent(new Event(OPEN_PANEL_EVENT));
}

export function subscribeToOpenPanel(listener: () => void): () => void {
  window.addEventListener(OPEN_PANEL_EVENT, listener);
  return () => window.removeEventListener(OPEN_PANEL_EVENT, listener);
}
