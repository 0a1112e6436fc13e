const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const MAX_UNFRAMED_WIDTH = 500;

const FRAME_STYLES = `
  :root { color-scheme: light dark }
  body { display: grid; place-items: center; background: light-dark(#dedad5, #2e2b28) }
  iframe {
    width: ${PHONE_WIDTH}px;
    height: min(${PHONE_HEIGHT}px, 100vh - 32px);
    border: 0;
    border-radius: 24px;
    background: light-dark(#ffffff, #121110);
  }`;

export function isWideWindow(): boolean {
  return innerWidth > MAX_UNFRAMED_WIDTH;
}

/** Loads this page again in a phone-sized iframe, so that the app measures a phone's window. */
export function showPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.title = 'Toile';
  frame.src = location.href;
  document.head.insertAdjacentHTML('beforeend', `<style>${FRAME_STYLES}</style>`);
  document.body.replaceChildren(frame);
}
