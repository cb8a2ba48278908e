<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Tessera</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #17171b;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        user-select: none;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        position: relative;
        display: flex;
        width: 100%;
        height: 100%;
        overflow: clip;
      }
      @media (min-width: 600px) {
        #root {
          width: 390px;
        }
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A multiline input grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      /* Gesture Handler sets `touch-action: none` inline, which would stop a pager from scrolling. */
      [data-testid='pager'] {
        touch-action: pan-y !important;
      }
      /* A scroll view inside a page would otherwise take horizontal swipes too. */
      [data-testid='pager'] * {
        touch-action: pan-y;
      }
      /* On a phone, a vertical swipe that starts on a chart scrolls the screen. */
      [role='slider'],
      [role='img'] {
        touch-action: pan-y !important;
      }
      .system-panel {
        position: fixed;
        z-index: 1;
        top: 8px;
        left: 50%;
        box-sizing: border-box;
        width: min(374px, 100% - 16px);
        padding: 12px 16px;
        transform: translateX(-50%);
        border-radius: 20px;
        background: #f5f5f7;
        color: #111;
        font:
          14px/20px system-ui,
          sans-serif;
        box-shadow: 0 8px 24px #0006;
      }
      .system-panel p {
        margin: 0 0 4px;
      }
      .system-panel button {
        padding: 8px 20px 4px 0;
        border: 0;
        background: none;
        color: #1a5cc0;
        font: inherit;
        font-weight: 600;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
